/** Reaches the development machine from a simulator. A phone needs EXPO_PUBLIC_API_URL. */
export const defaultOrigin = 'http://localhost:4000';
