export const qibla = {
  title: 'Qibla',
  changeLocation: 'Change location',
  updatePosition: 'Update my position',
  instructions: {
    near: 'Near the Qibla direction',
    left: 'Turn left {{degrees}}°',
    right: 'Turn right {{degrees}}°',
    calibrating: 'Calibrating the compass',
    unavailable: 'No compass reading',
  },
  hints: {
    holdFlat: 'Hold your phone flat, away from metal',
    calibrate: 'Move your phone in a figure of eight',
    fromNorth: {
      left: 'Face north, then turn left {{degrees}}°',
      right: 'Face north, then turn right {{degrees}}°',
    },
  },
  dial: {
    north: 'N',
    east: 'E',
    south: 'S',
    west: 'W',
    heading: 'Your heading',
    bearing: 'From north',
    label: 'Compass. You are facing {{heading}}°. The Qibla is at {{bearing}}°.',
    labelWithoutHeading: 'Compass. The Qibla is at {{bearing}}° from true north.',
  },
  details: {
    bearing: 'Bearing to the Kaaba',
    bearingValue: '{{bearing}}° from true north',
    accuracy: 'Accuracy',
    location: 'Location',
    sensor: 'Compass',
  },
  accuracies: { good: 'Good', fair: 'Fair', low: 'Low' },
  sensorStatuses: { working: 'Working', calibrating: 'Calibrating', unavailable: 'Not available' },
  sources: { manual: 'Chosen city', recentGps: 'GPS · just now', gps: 'GPS · {{age}} ago' },
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  notes: {
    noSensor:
      'This phone has no compass sensor, or it is switched off, so the drawing stays north up. On a hand-held compass the Qibla is at {{magneticBearing}}°.',
    chosenCity:
      'This bearing is from the centre of {{city}}. Allow location to get it from where you stand.',
    foreignZone:
      'This is the Qibla in {{city}}, but your phone is in another time zone. Anywhere else the direction is different.',
    nearby:
      'This close to the Kaaba, a small error in your position changes the bearing. Check it against the mosque.',
  },
  noLocation: {
    title: 'The Qibla needs your location',
    message: 'The direction depends on where you are. Your location stays on this phone.',
  },
  travel: {
    title: 'Where are you now?',
    waiting: 'Your time zone has changed. The Qibla will appear as soon as your position is found.',
    message:
      'Your time zone has changed, so the Qibla of your last location may point the wrong way here.',
    keep: 'I am still in {{city}}',
  },
  atKaaba: {
    title: 'You are at the Kaaba',
    message: 'Face the Kaaba itself. This close, no compass is needed.',
  },
  inMecca: {
    title: 'In Mecca, your exact position matters',
    manual:
      'The city centre is so close to the Kaaba that it cannot tell which side of it you are on. Allow location to get the direction.',
    gps: 'Your last position was close to the Kaaba, and you may have moved since. A new one is needed to get the direction.',
  },
} as const;
