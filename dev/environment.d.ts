// Expo's types make every variable `any`, so those that the dev tools read are declared here.
declare namespace NodeJS {
  interface ProcessEnv {
    APP_PORT?: string;
    CHROMIUM?: string;
    PORT?: string;
  }
}
