export const previewBarcodeScanner = {};
