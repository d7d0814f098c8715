export const en = {
  meter: 'Laser meter',
  phase: {
    unpaired: 'No meter paired',
    connecting: 'Connecting…',
    checking: 'Check the meter',
    connected: 'Connected',
    reconnecting: 'Meter disconnected',
    lost: 'Meter disconnected',
    disconnected: 'Not connected',
  },
  reconnecting: 'Reconnecting…',
  emptyMessage:
    'Switch the meter and its Bluetooth on, and close its maker’s app. Without a meter you can always type the values.',
  search: 'Search for meters',
  searching: 'Searching…',
  stopSearching: 'Stop searching',
  nearby: 'Meters nearby',
  noneFound: 'No supported meter found',
  noneFoundHint: 'Switch the meter and its Bluetooth on, close its maker’s app, and search again.',
  idEnding: 'ID ends in {{ending}}',
  pair: 'Pair',
  pairNamed: 'Pair {{name}}',
  check: 'Check',
  connect: 'Connect',
  reconnect: 'Reconnect',
  disconnect: 'Disconnect',
  forget: 'Forget',
  lastReading: 'Last reading',
  noReading: 'Take a test shot to see it here.',
  lastSeen: 'Last connected {{when}}',
  edge: { rear: 'from the rear edge', front: 'from the front edge', other: 'from the tripod or pin' },
  checkTitle: 'This meter does not tell the app how it is set',
  checkMessage:
    'A reading from the front edge is short by the meter’s own length. Check its display, and compare a test shot.',
  checkEdge: 'It measures from its rear edge',
  checkMode: 'It measures single lengths in metres',
  useMeter: 'Use this meter',
  refused: 'That was no plain length, so it was not used. Set the meter to single lengths in metres and measure again.',
  openSettings: 'Open settings',
  supported: 'Supported meters',
  expected: 'Expected to work too: {{models}}.',
  problem: {
    denied: {
      title: 'Bluetooth permission denied',
      message:
        'The app needs this permission to find your laser meter. Allow it in the settings. You can still type every value.',
    },
    off: {
      title: 'Bluetooth is off',
      message: 'Switch Bluetooth on to use a laser meter. You can still type every value.',
    },
    noBluetooth: {
      title: 'This device has no Bluetooth LE',
      message: 'It cannot connect to a laser meter. You can still type every value.',
    },
    noBluetoothInBrowser: {
      title: 'This browser has no Bluetooth',
      message:
        'To use a laser meter, take the tablet app, or Chrome or Edge on Android, Windows or macOS. You can still type every value.',
    },
    locationOff: {
      title: 'Location is off',
      message: 'This Android version finds Bluetooth devices only with location on. The app never reads your location.',
    },
    searchFailed: { title: 'The search failed', message: 'Switch Bluetooth off and on, then search again.' },
    unreachable: {
      title: 'The meter does not answer',
      message: 'Bring it closer, switch it off and on, and close its maker’s app. Then connect again.',
    },
    unsupported: {
      title: 'This device is not a supported meter',
      message: 'It sends no readings that the app knows. Choose another one.',
    },
    chooseAgain: {
      title: 'The browser needs you to choose the meter again',
      message: 'It forgets its meter whenever the page is loaded. Reconnect opens its list.',
    },
  },
};

export const de: typeof en = {
  meter: 'Lasermessgerät',
  phase: {
    unpaired: 'Kein Messgerät',
    connecting: 'Wird verbunden …',
    checking: 'Messgerät prüfen',
    connected: 'Verbunden',
    reconnecting: 'Messgerät getrennt',
    lost: 'Messgerät getrennt',
    disconnected: 'Nicht verbunden',
  },
  reconnecting: 'Wird neu verbunden …',
  emptyMessage:
    'Schalten Sie das Messgerät und sein Bluetooth ein und schließen Sie die App des Herstellers. Ohne Messgerät können Sie die Werte jederzeit eintippen.',
  search: 'Messgeräte suchen',
  searching: 'Suche läuft …',
  stopSearching: 'Suche beenden',
  nearby: 'Messgeräte in der Nähe',
  noneFound: 'Kein unterstütztes Messgerät gefunden',
  noneFoundHint:
    'Schalten Sie das Messgerät und sein Bluetooth ein, schließen Sie die App des Herstellers und suchen Sie erneut.',
  idEnding: 'Kennung endet auf {{ending}}',
  pair: 'Koppeln',
  pairNamed: 'Koppeln: {{name}}',
  check: 'Prüfen',
  connect: 'Verbinden',
  reconnect: 'Verbinden',
  disconnect: 'Trennen',
  forget: 'Entfernen',
  lastReading: 'Letzter Messwert',
  noReading: 'Eine Probemessung erscheint hier.',
  lastSeen: 'Zuletzt verbunden: {{when}}',
  edge: { rear: 'ab Hinterkante', front: 'ab Vorderkante', other: 'ab Stativ oder Messstift' },
  checkTitle: 'Dieses Messgerät meldet seine Einstellung nicht',
  checkMessage:
    'Ein Wert ab Vorderkante ist um die Gerätelänge zu kurz. Prüfen Sie die Anzeige und vergleichen Sie eine Probemessung.',
  checkEdge: 'Es misst ab Hinterkante',
  checkMode: 'Es misst einzelne Längen in Metern',
  useMeter: 'Messgerät verwenden',
  refused:
    'Das war keine einfache Länge und wurde nicht übernommen. Stellen Sie einzelne Längen in Metern ein und messen Sie erneut.',
  openSettings: 'Einstellungen öffnen',
  supported: 'Unterstützte Messgeräte',
  expected: 'Voraussichtlich auch: {{models}}.',
  problem: {
    denied: {
      title: 'Bluetooth-Berechtigung fehlt',
      message:
        'Die App braucht diese Berechtigung, um Ihr Messgerät zu finden. Erteilen Sie sie in den Einstellungen. Eintippen können Sie weiterhin jeden Wert.',
    },
    off: {
      title: 'Bluetooth ist ausgeschaltet',
      message: 'Schalten Sie Bluetooth ein, um ein Messgerät zu verwenden. Eintippen können Sie weiterhin jeden Wert.',
    },
    noBluetooth: {
      title: 'Dieses Gerät hat kein Bluetooth LE',
      message: 'Es kann sich mit keinem Messgerät verbinden. Eintippen können Sie weiterhin jeden Wert.',
    },
    noBluetoothInBrowser: {
      title: 'Dieser Browser hat kein Bluetooth',
      message:
        'Für ein Messgerät brauchen Sie die Tablet-App oder Chrome oder Edge unter Android, Windows oder macOS. Eintippen können Sie weiterhin jeden Wert.',
    },
    locationOff: {
      title: 'Der Standort ist ausgeschaltet',
      message:
        'Diese Android-Version findet Bluetooth-Geräte nur bei eingeschaltetem Standort. Die App liest Ihren Standort nie.',
    },
    searchFailed: {
      title: 'Die Suche ist fehlgeschlagen',
      message: 'Schalten Sie Bluetooth aus und wieder ein und suchen Sie erneut.',
    },
    unreachable: {
      title: 'Das Messgerät antwortet nicht',
      message:
        'Holen Sie es näher, schalten Sie es aus und wieder ein und schließen Sie die App des Herstellers. Verbinden Sie es dann erneut.',
    },
    unsupported: {
      title: 'Dies ist kein unterstütztes Messgerät',
      message: 'Es sendet keine Messwerte, die die App kennt. Wählen Sie ein anderes.',
    },
    chooseAgain: {
      title: 'Wählen Sie das Messgerät im Browser erneut aus',
      message: 'Der Browser vergisst es bei jedem Laden der Seite. „Verbinden“ öffnet seine Liste.',
    },
  },
};
