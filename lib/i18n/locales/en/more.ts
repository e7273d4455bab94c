export const more = {
  compare: "Compare",
  makePdf: "Make a PDF",
  librarySummary_one: "{{count, number}} memo since {{month}}",
  librarySummary_other: "{{count, number}} memos since {{month}}",
}

export const settings = {
  appearance: "Appearance",
  defaultTemplate: "Default template",
  language: "Language",
  systemLanguage: "System ({{name}})",
  theme: "Theme",
  themes: { dark: "Dark", light: "Light", system: "System" },
  title: "Settings",
  weekStart: "Week starts on",
}

export const about = {
  disclosures: {
    mapTiles: {
      title: "Map requests",
      body: "The map asks Apple or Google for the area that you are looking at.",
    },
    recognitionMetrics: {
      title: "Usage metrics on Android",
      body: "Google’s ML Kit reads text in photos on the phone, and sends Google metrics about its use.",
    },
    sharing: {
      title: "What you share",
      body: "Backups, exports and shared files go where you send them.",
    },
    systemBackup: {
      title: "Your phone’s own backup",
      body: "If iCloud or Android backup is on, it can include your memos.",
    },
  },
  licenses: "Open-source licenses",
  mapCredit: "The offline map’s outlines come from Natural Earth, which is in the public domain.",
  privacySummary: "Sheaf has no account and no server, and its own code makes no network request.",
  privacyTitle: "What can leave this phone",
  title: "About Sheaf",
  version: "Version {{version}}",
}

export const moreTips = {
  about: [
    {
      title: "Your memos live here",
      body: "They are stored on this phone, so uninstalling Sheaf erases them.",
    },
    {
      title: "Reporting a problem",
      body: "Mention the version shown under the icon. Hold it to copy it.",
    },
  ],
  licenses: [
    {
      title: "Built on open source",
      body: "These projects are part of Sheaf. Tap one to read its license.",
    },
  ],
  more: [
    {
      title: "Tidy your tags",
      body: "Tags shows the whole tree, where you can rename, move and delete them.",
    },
    {
      title: "Make Sheaf yours",
      body: "Settings has your default template, currency, first weekday, theme and language.",
    },
  ],
  settings: [
    {
      title: "Default template",
      body: "It comes first when you tap +, and opens at once when you hold +.",
    },
    {
      title: "Currency",
      body: "New amounts start in this currency. Changing it never changes an amount that you saved.",
    },
    { title: "Theme", body: "System follows your phone’s light or dark mode." },
    {
      title: "Language",
      body: "It changes Sheaf’s own words, never yours. Numbers keep the format of your phone’s region.",
    },
  ],
}
