export const DESCRIPTION_LIMITS = { min: 20, max: 4000 };
export const FEEDBACK_LIMITS = { min: 10, max: 2000 };
export const PLACE_LIMITS = { min: 0, max: 300 };
export const CONTACT_NAME_LIMITS = { min: 0, max: 120 };
export const REPLY_LIMITS = { min: 1, max: 2000 };
export const MAX_PHOTO_COUNT = 3;
export const MAX_PHOTO_MEGABYTES = 10;
