// Turns Health Connect's two privacy policy intents into the link mamsha://privacy. React Native
// passes only ACTION_VIEW intents to JavaScript.
const { AndroidConfig, CodeGenerator, withMainActivity } = require('expo/config-plugins');

const METHODS_SOURCE = `  private fun rewritePrivacyIntent(intent: Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.action = Intent.ACTION_VIEW
      intent.data = Uri.parse("mamsha://privacy")
    }
  }

  override fun onNewIntent(intent: Intent) {
    rewritePrivacyIntent(intent)
    super.onNewIntent(intent)
  }`;

// mergeContents throws when an anchor is missing, so a changed template fails the prebuild.
const INSERTIONS = [
  {
    tag: 'privacy-intent-methods',
    anchor: /^class MainActivity/,
    offset: 1,
    newSrc: METHODS_SOURCE,
  },
  {
    tag: 'privacy-intent-launch',
    anchor: /super\.onCreate\(/,
    offset: 0,
    newSrc: '    rewritePrivacyIntent(intent)',
  },
];

module.exports = function withPrivacyIntents(config) {
  return withMainActivity(config, (modConfig) => {
    let src = AndroidConfig.CodeMod.addImports(
      modConfig.modResults.contents,
      ['android.content.Intent', 'android.net.Uri'],
      false,
    );
    for (const insertion of INSERTIONS) {
      src = CodeGenerator.mergeContents({ ...insertion, src, comment: '//' }).contents;
    }
    modConfig.modResults.contents = src;
    return modConfig;
  });
};
