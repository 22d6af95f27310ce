// Android's system navigation bar draws nothing in the app's own tree.
export const NavigationBar = () => null;
