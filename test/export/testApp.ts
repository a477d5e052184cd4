import type { Services } from '../../src/core/createServices';
import { createTestPhone, type TestPhone, type TestPhoneOptions } from '../harness/testPhone';

export interface TestApp {
  phone: TestPhone;
  services: Services;
}

export async function launchTestApp(
  storeContent?: (phone: TestPhone) => Promise<unknown>,
  options?: TestPhoneOptions,
): Promise<TestApp> {
  const phone = createTestPhone(options);
  await storeContent?.(phone);
  return { phone, services: await phone.launchApp() };
}
