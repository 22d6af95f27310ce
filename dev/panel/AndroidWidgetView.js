// Displays the element tree of an Android widget with React Native views. It approximates the native
// layout for the styles that src/widgets/android/ uses.
import { Image } from 'expo-image';
import { Children } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { FlexWidget, OverlapWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

// The height of one line of Vazirmatn in an Android TextView, including the font padding.
const LINE_HEIGHT_EM = 1.62;

function convertLength(length) {
  return length === 'match_parent' ? '100%' : length;
}

function convertStyle({ width, height, flexGap, ...style } = {}) {
  return {
    ...style,
    width: convertLength(width),
    height: convertLength(height),
    maxWidth: '100%',
    gap: flexGap,
  };
}

export default function AndroidWidgetView({ element }) {
  const { type, props } = element;
  const style = convertStyle(props.style);
  const childViews = Children.toArray(props.children).map((child) => (
    <AndroidWidgetView key={child.key} element={child} />
  ));

  switch (type) {
    case FlexWidget:
      return <View style={[styles.linearLayout, style]}>{childViews}</View>;
    case OverlapWidget:
      return (
        <View style={style}>
          {childViews[0]}
          <View style={StyleSheet.absoluteFill}>{childViews.slice(1)}</View>
        </View>
      );
    case SvgWidget:
      return <Image source={`data:image/svg+xml;base64,${btoa(props.svg)}`} style={style} />;
    case TextWidget:
      return (
        <Text
          numberOfLines={props.maxLines}
          style={{ ...style, lineHeight: style.fontSize * LINE_HEIGHT_EM }}
        >
          {props.text}
        </Text>
      );
    default:
      return <AndroidWidgetView element={type(props)} />;
  }
}

const styles = StyleSheet.create({
  linearLayout: { alignItems: 'flex-start' },
});
