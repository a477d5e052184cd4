export const DOCUMENT_DIRECTORY_URI = 'file:///app/Documents';
export const CACHE_DIRECTORY_URI = 'file:///app/Caches';
