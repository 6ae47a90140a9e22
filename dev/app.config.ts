import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';

export default {
  name: 'Stillseal',
  slug: 'stillseal',
  version,
  platforms: ['web'],
  web: { output: 'single', lang: 'en' }
} satisfies ExpoConfig;
