import type { ConfigContext, ExpoConfig } from 'expo/config';

export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return { ...config, extra: { apiUrl: process.env.LULLALEAF_API_URL } };
}
