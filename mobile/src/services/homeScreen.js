export const homeScreen = { useCanInstall: () => false };
