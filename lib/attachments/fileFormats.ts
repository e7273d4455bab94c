import type { AttachmentKind } from "@/lib/database/schema"

export interface FileFormat {
  kind: AttachmentKind
  mime: string
  /** A stored file takes the first one. */
  extensions: [string, ...string[]]
  /** Matches the file's header, read as one character per byte. */
  signature: RegExp
}

/** A PDF's signature may start anywhere in this range. */
export const HEADER_BYTE_COUNT = 1024

const ISO_MEDIA_SIGNATURE = /^.{4}ftyp/s
const MATROSKA_SIGNATURE = /^.\x45\xdf\xa3/s

function defineFormat(
  kind: AttachmentKind,
  mime: string,
  extensions: FileFormat["extensions"],
  signature: RegExp,
): FileFormat {
  return { kind, mime, extensions, signature }
}

export const JPEG_FORMAT = defineFormat("image", "image/jpeg", ["jpg", "jpeg"], /^\xff\xd8\xff/)
export const PNG_FORMAT = defineFormat("image", "image/png", ["png"], /^\x89PNG/)

// Where signatures overlap, the narrower one comes first.
const FILE_FORMATS = [
  JPEG_FORMAT,
  PNG_FORMAT,
  defineFormat("image", "image/gif", ["gif"], /^GIF8[79]a/),
  defineFormat("image", "image/webp", ["webp"], /^RIFF.{4}WEBP/s),
  defineFormat("image", "image/heic", ["heic", "heif"], /^.{4}ftyp(hei|hev|mif1|msf1)/s),
  defineFormat("image", "image/avif", ["avif"], /^.{4}ftypavi[fs]/s),
  defineFormat("image", "image/tiff", ["tiff", "tif", "dng"], /^(II\*\0|MM\0\*)/),
  defineFormat("image", "image/bmp", ["bmp"], /^BM.{4}\0{4}/s),
  defineFormat("audio", "audio/mp4", ["m4a"], /^.{4}ftypM4[AB]/s),
  defineFormat("video", "video/quicktime", ["mov"], /^.{4}(ftypqt|moov|mdat|wide)/s),
  defineFormat("video", "video/3gpp", ["3gp"], /^.{4}ftyp3g/s),
  defineFormat("audio", "audio/3gpp", ["3gp", "3ga"], /^.{4}ftyp3g/s),
  defineFormat("video", "video/mp4", ["mp4", "m4v"], ISO_MEDIA_SIGNATURE),
  defineFormat("audio", "audio/mp4", ["m4a", "aac"], ISO_MEDIA_SIGNATURE),
  defineFormat("video", "video/webm", ["webm", "mkv"], MATROSKA_SIGNATURE),
  defineFormat("audio", "audio/webm", ["webm", "weba"], MATROSKA_SIGNATURE),
  defineFormat("audio", "audio/wav", ["wav"], /^RIFF.{4}WAVE/s),
  defineFormat("audio", "audio/mpeg", ["mp3"], /^(ID3|\xff[\xe2\xe3\xf2\xf3\xfa\xfb])/),
  defineFormat("audio", "audio/aac", ["aac"], /^(ID3|\xff[\xf0\xf1\xf8\xf9])/),
  defineFormat("audio", "audio/ogg", ["ogg", "oga", "opus"], /^OggS/),
  defineFormat("audio", "audio/flac", ["flac"], /^fLaC/),
  defineFormat("audio", "audio/amr", ["amr"], /^#!AMR/),
  defineFormat("audio", "audio/x-caf", ["caf"], /^caff\0/),
  // A ZIP archive whose first entry is a USD layer.
  defineFormat("usdz", "model/vnd.usdz+zip", ["usdz"], /^PK.{28}[^\0]*\.usd/is),
  defineFormat("pdf", "application/pdf", ["pdf"], /^(?!PK).*%PDF-\d/s),
]

function hasExtension(format: FileFormat, fileName: string): boolean {
  return format.extensions.some(extension => fileName.toLowerCase().endsWith(`.${extension}`))
}

export function hasSupportedExtension(fileName: string): boolean {
  return FILE_FORMATS.some(format => hasExtension(format, fileName))
}

/** The content decides. `kind` and `fileName` only tell audio from video in a shared container. */
export function detectFileFormat(
  header: Uint8Array,
  fileName: string,
  kind?: AttachmentKind,
): FileFormat | undefined {
  const headerText = String.fromCharCode(...header)
  const formats = FILE_FORMATS.filter(format => format.signature.test(headerText))
  return (
    formats.find(format => format.kind === kind) ??
    formats.find(format => hasExtension(format, fileName)) ??
    formats[0]
  )
}
