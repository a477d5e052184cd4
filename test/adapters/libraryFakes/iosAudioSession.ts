/** The one AVAudioSession that react-native-audio-api and expo-video share. Only `playAndRecord` has an input. */
export const iosAudioSession = { category: 'playback' };
