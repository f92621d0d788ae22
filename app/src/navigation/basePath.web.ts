export const basePath = process.env.EXPO_BASE_URL;
