import { EncodedPacketSink, type EncodedPacket, type InputTrack } from 'mediabunny';

/** The packets of `track` in decode order. Empty if `track` is `null`. */
export async function readPackets(track: InputTrack | null) {
  const packets: EncodedPacket[] = [];
  if (track) for await (const packet of new EncodedPacketSink(track).packets()) packets.push(packet);
  return packets;
}
