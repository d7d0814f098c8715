import type { ErrorCode } from '../../domain/errors';

export const en: Record<ErrorCode, string> = {
  unexpected: 'Something went wrong in the app. What was saved is safe. Try again, or restart the app.',
  cancelled: 'Cancelled.',
  databaseNewer:
    'The data here was saved by a newer version of the app and has been left untouched. Update the app to open it.',
  databaseInUse: 'The app is already open in another tab or window. Close that one, then try again.',
  insecurePage: 'Browsers store orders only for secure pages. Open the app over HTTPS or at localhost.',
  diskFull: 'Not saved: the storage is full. Free some space, for example by deleting a finished order, and try again.',
  fileMissing: 'The file is no longer on this device. Choose it again, or receive the order again to restore it.',
  orderMissing: 'This order is not on this device. It may have been deleted.',
  doorMissing: 'This door is no longer in the order.',
  buildUpTooThick:
    'Not saved: this build-up is more than a height that was measured from the raw floor. Check both values.',
  sharingUnavailable: 'This device does not allow sharing files. Ask whoever manages it.',
  cameraDenied: 'The app may not use the camera. Allow it in the system settings, or choose a photo from the library.',
  photoUnreadable: 'This picture cannot be read. Choose a JPEG or PNG file.',
  listTooLarge:
    'The door list is larger than 20 MB (a workbook counts unpacked). Save only the sheet with the doors and import that.',
  listTooLong: 'The door list has more than 50,000 rows. Split it into several orders.',
  listDamaged: 'This file is not a readable door list. Save it as CSV or XLSX, without a password, and try again.',
  planTooLarge: 'The PDF is larger than 100 MB. Split it into floors and import them one by one.',
  planDamaged: 'The file is damaged or is not a PDF. Export the plan again.',
  planLocked: 'The PDF is protected by a password. Save a copy without one and import that.',
  engineStopped: 'The PDF engine stopped, perhaps for lack of memory. Nothing was lost. Try again to restart it.',
  noConnection: 'No connection, try again later',
  noServerAddress: 'No handover server is set. Enter its address in Settings, or save the order as a file.',
  codeNotFound: 'Code not found or expired',
  tooManyTries: 'Too many tries from this network. Wait a while, then try again.',
  serverFull: 'The server is full. Tell whoever runs it, or save the order as a file.',
  serverRefused:
    'The server did not answer as a handover server should. Check its address in Settings, or try again later.',
  handoverTooLarge: 'The order is larger than the server accepts. Save it as a file instead.',
  handoverIncomplete: 'This handover has not finished uploading. Try again when the sender sees the code.',
  orderNewer: 'This order was made by a newer version of the app. Update the app, then try again.',
  orderDamaged: 'This is not a complete order, so nothing was changed. Have it sent again.',
};

export const de: typeof en = {
  unexpected:
    'In der App ist ein Fehler aufgetreten. Gespeichertes ist sicher. Versuchen Sie es erneut oder starten Sie die App neu.',
  cancelled: 'Abgebrochen.',
  databaseNewer:
    'Die Daten stammen von einer neueren Version der App und bleiben unverändert. Aktualisieren Sie die App, um sie zu öffnen.',
  databaseInUse:
    'Die App ist bereits in einem anderen Tab oder Fenster geöffnet. Schließen Sie es und versuchen Sie es erneut.',
  insecurePage:
    'Browser speichern Aufträge nur für sichere Seiten. Öffnen Sie die App über HTTPS oder unter localhost.',
  diskFull:
    'Nicht gespeichert: Der Speicher ist voll. Schaffen Sie Platz, etwa durch Löschen eines erledigten Auftrags, und versuchen Sie es erneut.',
  fileMissing:
    'Die Datei ist nicht mehr auf diesem Gerät. Wählen Sie sie erneut aus oder empfangen Sie den Auftrag noch einmal.',
  orderMissing: 'Dieser Auftrag ist nicht auf diesem Gerät. Er wurde möglicherweise gelöscht.',
  doorMissing: 'Diese Tür ist nicht mehr im Auftrag.',
  buildUpTooThick:
    'Nicht gespeichert: Dieser Aufbau ist größer als eine vom Rohboden gemessene Höhe. Prüfen Sie beide Werte.',
  sharingUnavailable: 'Dieses Gerät erlaubt das Teilen von Dateien nicht. Wenden Sie sich an die Geräteverwaltung.',
  cameraDenied:
    'Die App darf die Kamera nicht verwenden. Erlauben Sie es in den Systemeinstellungen oder wählen Sie ein Foto aus der Galerie.',
  photoUnreadable: 'Dieses Bild ist nicht lesbar. Wählen Sie eine JPEG- oder PNG-Datei.',
  listTooLarge:
    'Die Türliste ist größer als 20 MB (eine Arbeitsmappe zählt entpackt). Speichern Sie nur das Blatt mit den Türen und importieren Sie dieses.',
  listTooLong: 'Die Türliste hat mehr als 50.000 Zeilen. Teilen Sie sie auf mehrere Aufträge auf.',
  listDamaged:
    'Diese Datei ist keine lesbare Türliste. Speichern Sie sie ohne Kennwort als CSV oder XLSX und versuchen Sie es erneut.',
  planTooLarge: 'Das PDF ist größer als 100 MB. Teilen Sie es nach Geschossen auf und importieren Sie diese einzeln.',
  planDamaged: 'Die Datei ist beschädigt oder kein PDF. Exportieren Sie den Plan erneut.',
  planLocked:
    'Das PDF ist mit einem Kennwort geschützt. Speichern Sie eine Kopie ohne Kennwort und importieren Sie diese.',
  engineStopped:
    'Die PDF-Verarbeitung wurde beendet, vielleicht aus Speichermangel. Es ging nichts verloren. Ein neuer Versuch startet sie wieder.',
  noConnection: 'Keine Verbindung, bitte später erneut versuchen',
  noServerAddress:
    'Es ist kein Übergabeserver eingetragen. Geben Sie die Adresse in den Einstellungen ein oder speichern Sie den Auftrag als Datei.',
  codeNotFound: 'Code nicht gefunden oder abgelaufen',
  tooManyTries: 'Zu viele Versuche aus diesem Netz. Warten Sie eine Weile und versuchen Sie es erneut.',
  serverFull: 'Der Server ist voll. Informieren Sie den Betreiber oder speichern Sie den Auftrag als Datei.',
  serverRefused:
    'Der Server antwortet nicht wie ein Übergabeserver. Prüfen Sie die Adresse in den Einstellungen oder versuchen Sie es später erneut.',
  handoverTooLarge: 'Der Auftrag ist größer, als der Server annimmt. Speichern Sie ihn stattdessen als Datei.',
  handoverIncomplete:
    'Diese Übergabe ist noch nicht vollständig hochgeladen. Versuchen Sie es erneut, sobald der Absender den Code sieht.',
  orderNewer:
    'Dieser Auftrag stammt von einer neueren Version der App. Aktualisieren Sie die App und versuchen Sie es erneut.',
  orderDamaged: 'Dies ist kein vollständiger Auftrag, daher wurde nichts geändert. Lassen Sie ihn erneut senden.',
};
