"""Validation and remuxing of untrusted video files."""

from dataclasses import dataclass
from pathlib import Path

import av
from av.container import InputContainer
from av.stream import Stream
from av.video.stream import VideoStream
from PIL import Image

from haulyard.media.failures import FailureCode, InvalidMediaError
from haulyard.media.limits import (
    MAX_PIXEL_COUNT,
    MAX_VIDEO_DURATION_SECONDS,
    VIDEO_DURATION_TOLERANCE_SECONDS,
)

# The codecs that phone cameras record, with the MP4 sample entry that Apple's players require.
VIDEO_CODEC_TAGS = {"h264": "avc1", "hevc": "hvc1"}
AUDIO_CODEC = "aac"


@dataclass(frozen=True)
class RemuxedVideo:
    poster: Image.Image
    duration_seconds: float


def remux_video(*, source_path: Path, output_path: Path) -> RemuxedVideo:
    """Copy one video and one audio track into a streamable MP4, without any metadata.

    Raises `InvalidMediaError` if the file at `source_path` is not an acceptable video.
    """
    with _open_source(source_path) as source:
        video_stream = _get_video_stream(source)
        try:
            duration_seconds = _copy_streams(source, video_stream, output_path)
            return RemuxedVideo(_read_poster(output_path), duration_seconds)
        except OSError:
            # A full disk is this server's fault, not the file's.
            raise
        except av.FFmpegError as error:
            raise InvalidMediaError(FailureCode.DAMAGED_FILE) from error


def _open_source(source_path: Path) -> InputContainer:
    try:
        # Naming the demuxer (MP4 and MOV) excludes playlist formats, which open other URLs.
        return av.open(source_path, "r", format="mov")
    except av.FFmpegError as error:
        raise InvalidMediaError(FailureCode.UNSUPPORTED_VIDEO) from error


def _get_video_stream(source: InputContainer) -> VideoStream:
    stream = next(iter(source.streams.video), None)
    if stream is None or _get_codec_name(stream) not in VIDEO_CODEC_TAGS:
        raise InvalidMediaError(FailureCode.UNSUPPORTED_VIDEO)
    if stream.cctx.width * stream.cctx.height > MAX_PIXEL_COUNT:
        raise InvalidMediaError(FailureCode.TOO_MANY_PIXELS)
    return stream


def _get_codec_name(stream: Stream) -> str | None:
    return stream.cctx.name if stream.cctx else None


def _copy_streams(source: InputContainer, video_stream: VideoStream, output_path: Path) -> float:
    """Return the duration in seconds, measured from packet timestamps, not from the header."""
    audio_streams = [
        stream for stream in source.streams.audio if _get_codec_name(stream) == AUDIO_CODEC
    ]
    source_streams: list[Stream] = [video_stream, *audio_streams[:1]]
    duration_seconds = 0.0
    video_packet_count = 0

    with av.open(output_path, "w", format="mp4", options={"movflags": "faststart"}) as output:
        output_streams = {
            stream.index: output.add_stream_from_template(stream) for stream in source_streams
        }
        output.streams.video[0].cctx.codec_tag = VIDEO_CODEC_TAGS[video_stream.cctx.name]
        for packet in source.demux(*source_streams):
            if packet.pts is None:
                continue  # The demuxer ends each stream with an empty packet.
            if packet.is_corrupt:
                raise InvalidMediaError(FailureCode.DAMAGED_FILE)
            end_seconds = float((packet.pts + (packet.duration or 0)) * packet.time_base)
            duration_seconds = max(duration_seconds, end_seconds)
            if duration_seconds > MAX_VIDEO_DURATION_SECONDS + VIDEO_DURATION_TOLERANCE_SECONDS:
                raise InvalidMediaError(FailureCode.VIDEO_TOO_LONG)
            video_packet_count += packet.stream_index == video_stream.index
            packet.stream = output_streams[packet.stream_index]
            output.mux(packet)

    if video_packet_count < max(len(video_stream.index_entries), 1):
        raise InvalidMediaError(FailureCode.DAMAGED_FILE)
    return duration_seconds


def _read_poster(video_path: Path) -> Image.Image:
    with av.open(video_path, "r") as container:
        frame = next(container.decode(video=0), None)
        if frame is None:
            raise InvalidMediaError(FailureCode.DAMAGED_FILE)
        # `to_image` ignores the display rotation of a video recorded in portrait.
        return frame.to_image().rotate(frame.rotation, expand=True)
