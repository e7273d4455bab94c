export const location = {
  title: "Place",
  add: "Add place",
  chipLabel: "Place, {{place}}",
  useCurrentPosition: "Use current position",
  locating: "Finding your position…",
  pickOnMap: "Pick on the map",
  addName: "Name this place",
  rename: "Rename place",
  name: "Place name",
  remove: "Remove place",
  removed: "Place removed",
  changed: "Place changed",
  pickerTitle: "Pick a place",
  pickerHint: "Tap the map to drop a pin.",
  dropPinAtCenter: "Drop the pin at the center",
  droppedPin: "Dropped pin",
  coordinates: {
    pair: "{{lat}}, {{lng}}",
    north: "{{degrees}}° N",
    south: "{{degrees}}° S",
    east: "{{degrees}}° E",
    west: "{{degrees}}° W",
  },
  photoSuggestion: {
    useDate: "Use the photo’s date",
    usePlace: "Use the photo’s place",
    useDateAndPlace: "Use the photo’s date and place",
    dismiss: "Dismiss suggestion",
    applied: "Updated from the photo",
  },
}

export const map = {
  label: "Map area",
  emptyTitle: "No memos have a place yet.",
  emptyMessage: "Tap Place in any memo, and it shows up here as a pin.",
  noResults: "No matching memo has a place.",
  showAll: "Show all places",
  showPosition: "Show my position",
  zoomIn: "Zoom in",
  zoomOut: "Zoom out",
  pinLabel: "Pin: {{title}}",
  memoCount_one: "{{count, number}} memo here",
  memoCount_other: "{{count, number}} memos here",
  nearCity: "Near {{city}}",
  distances: {
    meters: "{{value, number}} m",
    kilometers: "{{value, number}} km",
    feet: "{{value, number}} ft",
    miles: "{{value, number}} mi",
  },
}

export const locationErrors = {
  locationPermissionDenied: "Sheaf isn’t allowed to use your location.",
  locationServiceOff: "Location is turned off on this phone.",
  locationUnavailable: "Your position couldn’t be found. Try again outdoors, or use the map.",
}

export const locationTips = {
  map: [
    {
      title: "Pins and circles",
      body: "A pin has its template’s color. Tap it to see the memo, and tap the card to open it. A circle counts memos that are close together: tap it to zoom in.",
    },
    {
      title: "Several memos in one spot",
      body: "When a circle can’t be split any further, tapping it lists all of its memos.",
    },
    {
      title: "One trip at a time",
      body: "The filter applies here too. Check a tag, and the map moves to its places.",
    },
    {
      title: "Without a connection",
      body: "Your pins always show, even where the map has no streets to draw.",
    },
  ],
  location: [
    {
      title: "Put a memo on the map",
      body: "Use your current position, or tap the map to drop a pin. Tap again to move it.",
    },
    {
      title: "Name it your way",
      body: "The name is optional, and search finds it. A name without a pin doesn’t show on the map.",
    },
    {
      title: "Only when you ask",
      body: "Sheaf reads your position only after you tap for it, and never in the background.",
    },
  ],
}
