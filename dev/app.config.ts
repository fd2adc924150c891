import type { ExpoConfig } from 'expo/config';

import productionConfig from '../app.json';

const DEFAULT_API_PORT = '8080';

// Asset paths in app.json are relative to the repository root.
const config: ExpoConfig = JSON.parse(
  JSON.stringify(productionConfig.expo).replaceAll('"./assets/', '"../assets/'),
);

export default {
  ...config,
  name: 'Lullaleaf Dev',
  platforms: ['ios', 'android', 'web'],
  extra: { apiPort: process.env.HTTP_ADDRESS?.split(':').pop() ?? DEFAULT_API_PORT },
} satisfies ExpoConfig;
