/** The one AVAudioSession that react-native-audio-api and expo-video share. Only `playAndRecord` has an input. */
export const iosAudioSession = {
  category: 'playback',
  options: [] as string[],
  /** iOS rejects `defaultToSpeaker` with any category but `playAndRecord`, and both libraries only log that. */
  setCategory(category: string, options: string[]) {
    if (category !== 'playAndRecord' && options.includes('defaultToSpeaker')) return;
    Object.assign(this, { category, options });
  },
  canPlayOverBluetooth() {
    return this.category === 'playback' || this.options.includes('allowBluetoothA2DP');
  },
};
