import {
  GenericNack,
  ReceiverEstimatedMaxBitrate,
  RtcpPayloadSpecificFeedback,
  RtcpSrPacket,
  RtcpTransportLayerFeedback,
  RTP_EXTENSION_URI,
  type MediaStreamTrack,
  type RTCPeerConnection,
  type RtcpPacket,
  type RTCRtpReceiver,
} from 'werift';
import { logFailure } from '../../shared/errors';
import { FrameAssembler } from './assembler';
import { Bandwidth } from './bandwidth';
import { PAYLOAD_TYPES } from './peer';
import type { Tape } from './tape';

const KEYFRAME_RETRY_MS = 1000;
const REVIEW_EVERY_MS = 1000;
/** REMB gives a bitrate as an 18-bit number times two to this power. */
const REMB_EXPONENT = 6;

const ntpToMs = (ntp: bigint) => Number((ntp * 1000n) >> 32n);

function turnsIn(extensions?: Record<string, unknown>) {
  const bits = extensions?.[RTP_EXTENSION_URI.videoOrientation] as
    { r1: number; r0: number } | undefined;
  return bits && bits.r1 * 2 + bits.r0;
}

/** Takes one connection's packets onto a tape, and gives the sender its feedback. */
export class Intake {
  /** When anything last arrived. */
  heardAt = 0;
  keyframeArrivedAt = 0;

  private readonly video: RTCRtpReceiver;
  private readonly bandwidth = new Bandwidth();
  private readonly assembler: FrameAssembler = new FrameAssembler(frame => {
    if (!this.tape.addFrame(frame)) {
      this.assembler.breakOff();
    } else if (frame.key) {
      this.keyframeArrivedAt = frame.arrival;
    }
  });
  private askedAt = 0;
  private reviewedAt = 0;

  constructor(
    peer: RTCPeerConnection,
    readonly tape: Tape,
  ) {
    peer.addTransceiver('audio', { direction: 'recvonly' });
    this.video = peer.addTransceiver('video', {
      direction: 'recvonly',
    }).receiver;
    peer.onTrack.subscribe(track => this.listen(track));
  }

  get hasPicture() {
    return this.tape.hasPicture && !this.assembler.needsKeyframe;
  }

  askForKeyframe(now: number) {
    const { ssrc } = this.video.track;
    if (ssrc && this.heardAt && now - this.askedAt >= KEYFRAME_RETRY_MS) {
      this.askedAt = now;
      void this.video.sendRtcpPLI(ssrc);
    }
  }

  /** Call this several times a second while the sender is heard. */
  giveFeedback(now: number) {
    this.assembler.release(now);
    const { rtcpSsrc: senderSsrc, track } = this.video;
    const { ssrc } = track;
    if (!ssrc) {
      return;
    }
    // werift asks for a lost packet only for 50 ms, which is one try on a real network.
    const packets: RtcpPacket[] = this.assembler.missing().map(
      sequence =>
        new RtcpTransportLayerFeedback({
          feedback: new GenericNack({
            senderSsrc,
            mediaSourceSsrc: ssrc,
            lost: [sequence],
          }),
        }),
    );
    if (now - this.reviewedAt >= REVIEW_EVERY_MS) {
      const bitrate = this.bandwidth.review(now - this.reviewedAt);
      this.reviewedAt = now;
      const feedback = new ReceiverEstimatedMaxBitrate({
        senderSsrc,
        mediaSsrc: 0,
        ssrcNum: 1,
        ssrcFeedbacks: [ssrc],
        brExp: REMB_EXPONENT,
        brMantissa: bitrate >> REMB_EXPONENT,
      });
      packets.push(new RtcpPayloadSpecificFeedback({ feedback }));
    }
    if (packets.length > 0) {
      this.video.dtlsTransport
        .sendRtcp(packets)
        .catch(logFailure('A sender got no feedback'));
    }
  }

  private listen(track: MediaStreamTrack) {
    const kind = track.kind === 'audio' ? 'audio' : 'video';
    const clock = this.tape.clocks[kind];
    track.onReceiveRtcp.subscribe(packet => {
      if (packet instanceof RtcpSrPacket) {
        const { rtpTimestamp, ntpTimestamp } = packet.senderInfo;
        this.heardAt = Date.now();
        clock.report(rtpTimestamp, ntpToMs(ntpTimestamp), this.heardAt);
      }
    });
    track.onReceiveRtp.subscribe((rtp, extensions) => {
      const arrival = Date.now();
      const timed = { mediaMs: clock.mediaMs(rtp.header.timestamp), arrival };
      this.heardAt = arrival;
      this.bandwidth.count(kind, timed, rtp.payload.length);
      if (kind === 'audio') {
        this.tape.addVoice({ ...timed, data: rtp.payload });
      } else {
        this.assembler.push({
          rtp,
          arrival,
          codec: rtp.header.payloadType === PAYLOAD_TYPES.vp8 ? 'vp8' : 'h264',
          turns: turnsIn(extensions),
        });
      }
    });
  }
}
