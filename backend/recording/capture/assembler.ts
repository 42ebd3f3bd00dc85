import { dePacketizeRtpPackets, Vp8RtpPayload, type RtpPacket } from 'werift';
import { NAL, nalType, nalUnits } from '../h264';
import type { VideoCodec } from '../segment';

/** How long a lost packet may take to be sent again. */
const PATIENCE_MS = 1000;
const MAX_PACKETS = 2000;
const MAX_REQUESTS = 30;

export interface VideoPacket {
  rtp: RtpPacket;
  codec: VideoCodec;
  arrival: number;
  /** Senders give the rotation only now and then. */
  turns?: number;
}

export interface WholeFrame {
  codec: VideoCodec;
  timestamp: number;
  arrival: number;
  key: boolean;
  turns: number;
  data: Buffer;
}

/** A keyframe counts only with its first packet, which a loss may have taken. */
function unpack(codec: VideoCodec, packets: RtpPacket[]) {
  if (codec === 'vp8') {
    return {
      data: dePacketizeRtpPackets('VP8', packets).data,
      key: Vp8RtpPayload.deSerialize(packets[0].payload).isKeyframe,
    };
  }
  const { data } = dePacketizeRtpPackets('MPEG4/ISO/AVC', packets);
  const types = nalUnits(data).map(nalType);
  return {
    data,
    key: types.includes(NAL.sequenceSet) && types.includes(NAL.keySlice),
  };
}

/** Puts packets in order and gives only frames that can be decoded. */
export class FrameAssembler {
  needsKeyframe = true;

  private readonly held = new Map<number, VideoPacket>();
  private partial: VideoPacket[] = [];
  /** The next sequence number, unwrapped. */
  private next?: number;
  private turns = 0;

  constructor(private readonly onFrame: (frame: WholeFrame) => void) {}

  push(packet: VideoPacket) {
    const { sequenceNumber } = packet.rtp.header;
    this.next ??= sequenceNumber;
    const ahead = ((sequenceNumber - this.next) << 16) >> 16;
    if (ahead >= 0 && !this.held.has(this.next + ahead)) {
      this.held.set(this.next + ahead, packet);
      this.release(packet.arrival);
    }
  }

  /** Passes on what is in order, and gives up on packets that are overdue. */
  release(now: number) {
    while (this.next !== undefined && this.held.size > 0) {
      const packet = this.held.get(this.next);
      if (packet) {
        this.held.delete(this.next++);
        this.take(packet);
        continue;
      }
      const [oldest] = this.held.values();
      if (now - oldest.arrival < PATIENCE_MS && this.held.size < MAX_PACKETS) {
        return;
      }
      this.next = Math.min(...this.held.keys());
      this.breakOff();
    }
  }

  /** The sequence numbers that are still awaited. */
  missing() {
    const newest = Math.max(...this.held.keys());
    const lost: number[] = [];
    for (
      let sequence = this.next ?? 0;
      sequence < newest && lost.length < MAX_REQUESTS;
      sequence++
    ) {
      if (!this.held.has(sequence)) {
        lost.push(sequence & 0xffff);
      }
    }
    return lost;
  }

  /** Drops frames until the next keyframe. */
  breakOff() {
    this.partial = [];
    this.needsKeyframe = true;
  }

  private take(packet: VideoPacket) {
    // An empty packet is padding, with which a sender probes the link.
    if (packet.rtp.payload.length === 0) {
      return;
    }
    this.turns = packet.turns ?? this.turns;
    this.partial.push(packet);
    if (this.partial.length > MAX_PACKETS) {
      this.breakOff();
    } else if (packet.rtp.header.marker) {
      this.finish(this.partial.splice(0));
    }
  }

  private finish(packets: VideoPacket[]) {
    const [{ codec, arrival, rtp }] = packets;
    let frame;
    try {
      frame = unpack(
        codec,
        packets.map(packet => packet.rtp),
      );
    } catch {
      // A malformed frame is as good as lost.
      this.breakOff();
      return;
    }
    this.needsKeyframe &&= !frame.key;
    if (!this.needsKeyframe) {
      const { timestamp } = rtp.header;
      this.onFrame({ ...frame, codec, arrival, timestamp, turns: this.turns });
    }
  }
}
