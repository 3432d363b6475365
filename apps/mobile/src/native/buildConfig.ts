import { z } from 'zod';
import configFile from '../../config.json';

const httpsUrlSchema = z.url({ protocol: /^https$/ });

const { apiUrl, debugApiUrl, ...otherSettings } = z
  .object({
    apiUrl: httpsUrlSchema,
    debugApiUrl: z.url(),
    termsUrl: httpsUrlSchema,
    privacyUrl: httpsUrlSchema,
    googleWebClientId: z.string(),
    googleIosClientId: z.string(),
  })
  .parse(configFile);

export const buildConfig = {
  ...otherSettings,
  apiUrl: (__DEV__ ? debugApiUrl : apiUrl).replace(/\/+$/, ''),
};
