import type { DeviceState } from './fakes/deviceState';

export interface TestLogin {
  organisationCode: string;
  username: string;
  password: string;
}

/** What the panel offers, for Playwright: `page.evaluate(() => window.crewfoldPreview.setDevice({ isOnline: false }))`. */
export interface PreviewControls {
  /** The changes survive a reload. */
  setDevice: (changes: Partial<DeviceState>) => void;
  /** Scales the mounted text by `scale` until the next reload. */
  emulateFontScale: (scale: number) => Promise<void>;
  /** Signs the current user out, if there is one, and signs `login` in. */
  signIn: (login: TestLogin) => Promise<void>;
}

declare global {
  interface Window {
    crewfoldPreview: PreviewControls;
  }
}
