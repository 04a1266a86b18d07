export const areas = {
  inputMode: 'How to choose the area',
  typeCity: 'Type a city',
  pickOnMap: 'Pick on map',
  searchCity: 'City or district',
  noResults: 'No place by that name. Try the nearest larger town.',
  selected: 'Selected area',
  map: 'Map for choosing an area',
  mapHint: 'Move the map, then tap to drop the pin.',
  chooseDistrict: 'Which district is this?',
  home: {
    title: 'Where is home?',
    explanation:
      "We use your location to show what's nearby. Approximate is enough, and we never track you.",
    label: 'Your home area',
    useLocation: 'Use my location',
    chooseManually: 'Choose my area instead',
    chooseAnother: 'Choose another area',
    denied: 'Location is off. Choose your area instead.',
    unavailable: "We couldn't find your location. Choose your area instead.",
    privacy: 'Neighbors see your district and a pin within 300 m of your home, never your address.',
  },
};
