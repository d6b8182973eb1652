import type { Photos } from '../services/photos';

export const phonePhotos: Photos = {};
