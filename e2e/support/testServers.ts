export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8790);
export const CONTACT_SERVER_PORT = PREVIEW_PORT + 1;

export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const CONTACT_SERVER_URL = `http://127.0.0.1:${CONTACT_SERVER_PORT}`;
