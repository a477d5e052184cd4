import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { BuildConfig } from '../ports/adapters';

/** The part of app.config.ts that the app reads at run time. */
const appConfigSchema = z.object({
  version: z.string(),
  extra: z.object({
    edition: z.enum(['lite', 'full']),
    appStoreUrl: z.string().optional(),
    playStoreUrl: z.string().optional(),
    contactServerUrl: z.string().optional(),
    contactAddress: z.string().optional(),
  }),
});

export function readBuildConfig(): BuildConfig & { contactServerUrl: string | null } {
  const { version, extra } = appConfigSchema.parse(Constants.expoConfig);
  return {
    edition: extra.edition,
    appVersion: version,
    storeUrl: (Platform.OS === 'ios' ? extra.appStoreUrl : extra.playStoreUrl) ?? null,
    contactAddress: extra.contactAddress ?? null,
    contactServerUrl: extra.contactServerUrl ?? null,
  };
}
