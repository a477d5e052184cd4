/** The largest text scale in and around the playback controls, which must leave space for the image. */
export const MAX_CONTROL_FONT_SCALE = 1.2;
