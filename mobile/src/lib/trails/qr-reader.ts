/** Phones have a QR reader built in. */
export async function prepareQrReader() {}
