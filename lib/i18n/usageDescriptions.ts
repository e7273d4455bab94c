// The purpose strings of the iOS permission prompts, keyed as in Info.plist. Read by app.config.ts.
import type { Language } from "./languages"

const en = {
  NSCameraUsageDescription: "Sheaf uses the camera to add photos, videos and receipts to a memo.",
  NSFaceIDUsageDescription: "Sheaf uses Face ID to unlock your memos.",
  NSLocationWhenInUseUsageDescription:
    "Sheaf uses your location when you ask it to add your current place to a memo or show it on the map.",
  NSMicrophoneUsageDescription:
    "Sheaf uses the microphone to record audio and video for a memo, and to take dictation.",
  NSPhotoLibraryAddUsageDescription:
    "Sheaf saves a photo or video to your library when you choose that in the share sheet.",
  NSPhotoLibraryUsageDescription: "Sheaf adds the photos and videos that you pick to a memo.",
  NSSpeechRecognitionUsageDescription: "Sheaf turns your speech into text on this phone.",
}

export const USAGE_DESCRIPTIONS: Record<Language, typeof en> = {
  de: {
    NSCameraUsageDescription:
      "Sheaf nutzt die Kamera, um einem Memo Fotos, Videos und Belege hinzuzufügen.",
    NSFaceIDUsageDescription: "Sheaf nutzt Face ID, um deine Memos zu entsperren.",
    NSLocationWhenInUseUsageDescription:
      "Sheaf nutzt deinen Standort, wenn du ihn einem Memo hinzufügen oder auf der Karte sehen möchtest.",
    NSMicrophoneUsageDescription:
      "Sheaf nutzt das Mikrofon für Audio- und Videoaufnahmen in einem Memo und zum Diktieren.",
    NSPhotoLibraryAddUsageDescription:
      "Sheaf sichert ein Foto oder Video in deiner Mediathek, wenn du das beim Teilen auswählst.",
    NSPhotoLibraryUsageDescription:
      "Sheaf fügt einem Memo die Fotos und Videos hinzu, die du auswählst.",
    NSSpeechRecognitionUsageDescription: "Sheaf wandelt Gesprochenes auf diesem Gerät in Text um.",
  },
  en,
  es: {
    NSCameraUsageDescription: "Sheaf usa la cámara para añadir fotos, vídeos y recibos a una nota.",
    NSFaceIDUsageDescription: "Sheaf usa Face ID para desbloquear tus notas.",
    NSLocationWhenInUseUsageDescription:
      "Sheaf usa tu ubicación cuando pides añadirla a una nota o verla en el mapa.",
    NSMicrophoneUsageDescription:
      "Sheaf usa el micrófono para grabar audio y vídeo en una nota y para el dictado.",
    NSPhotoLibraryAddUsageDescription:
      "Sheaf guarda una foto o un vídeo en tu fototeca cuando eliges esa opción al compartir.",
    NSPhotoLibraryUsageDescription: "Sheaf añade a una nota las fotos y los vídeos que elijas.",
    NSSpeechRecognitionUsageDescription: "Sheaf convierte tu voz en texto en este teléfono.",
  },
  fr: {
    NSCameraUsageDescription:
      "Sheaf utilise l’appareil photo pour ajouter des photos, des vidéos et des reçus à une note.",
    NSFaceIDUsageDescription: "Sheaf utilise Face ID pour déverrouiller vos notes.",
    NSLocationWhenInUseUsageDescription:
      "Sheaf utilise votre position quand vous demandez à l’ajouter à une note ou à la voir sur la carte.",
    NSMicrophoneUsageDescription:
      "Sheaf utilise le micro pour enregistrer de l’audio et de la vidéo dans une note, et pour la dictée.",
    NSPhotoLibraryAddUsageDescription:
      "Sheaf enregistre une photo ou une vidéo dans votre photothèque quand vous le choisissez lors d’un partage.",
    NSPhotoLibraryUsageDescription:
      "Sheaf ajoute à une note les photos et les vidéos que vous choisissez.",
    NSSpeechRecognitionUsageDescription: "Sheaf convertit votre voix en texte sur ce téléphone.",
  },
  ja: {
    NSCameraUsageDescription: "メモに写真、動画、レシートを追加するためにカメラを使用します。",
    NSFaceIDUsageDescription: "メモのロックを解除するためにFace IDを使用します。",
    NSLocationWhenInUseUsageDescription:
      "現在地をメモに追加したり、地図に表示したりするときに位置情報を使用します。",
    NSMicrophoneUsageDescription: "メモの録音、動画の撮影、音声入力のためにマイクを使用します。",
    NSPhotoLibraryAddUsageDescription:
      "共有シートで保存を選んだときに、写真や動画をライブラリに保存します。",
    NSPhotoLibraryUsageDescription: "選んだ写真や動画をメモに追加します。",
    NSSpeechRecognitionUsageDescription: "話した内容をこの端末上でテキストに変換します。",
  },
}
