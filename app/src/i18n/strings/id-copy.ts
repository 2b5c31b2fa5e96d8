import { strings } from '../strings';

export const idCopy = strings({
  en: {
    title: 'ID copy',
    detail: 'Both sides at true size on one page',
    kind: 'Kind of ID',
    kinds: { card: 'Card', passport: 'Passport' },
    sides: { front: 'Front', back: 'Back' },
    hints: {
      front: 'Fit the front into the frame',
      back: 'Turn the card over and fit the back into the frame',
      passport: 'Fit the page with the photo into the frame',
    },
    cornerHints: {
      card: 'Put the corners onto those of the card, so that the copy has its true size.',
      passport:
        'Put the corners onto those of the page with the photo alone, so that the copy has its true size.',
    },
    skip: 'Skip',
    addBack: 'Add the back',
    blackOut: 'Black out',
    picture: 'The ID',
    blackOutHint:
      'Drag a box over each number that the recipient does not need. The lines with <<< repeat the serial number.',
    watermark: 'Watermark (optional)',
    watermarkHint: 'Name the purpose, like “Copy for rental only”. It becomes part of the pictures.',
    firstWatermark: 'Copy',
    privacy: 'No text is recognised, and the photos are deleted when you finish or leave.',
    saving: 'Saving the copy…',
    leaveTitle: 'Discard this ID copy?',
    leaveMessage: 'It has not been saved. Its photos will be deleted.',
  },
  de: {
    title: 'Ausweiskopie',
    detail: 'Beide Seiten in Originalgröße auf einem Blatt',
    kind: 'Art des Ausweises',
    kinds: { card: 'Karte', passport: 'Reisepass' },
    sides: { front: 'Vorderseite', back: 'Rückseite' },
    hints: {
      front: 'Bringen Sie die Vorderseite in den Rahmen',
      back: 'Drehen Sie die Karte um und bringen Sie die Rückseite in den Rahmen',
      passport: 'Bringen Sie die Seite mit dem Foto in den Rahmen',
    },
    cornerHints: {
      card: 'Ziehen Sie die Ecken auf die der Karte, damit die Kopie Originalgröße hat.',
      passport: 'Rahmen Sie nur die Seite mit dem Foto ein, damit die Kopie Originalgröße hat.',
    },
    skip: 'Auslassen',
    addBack: 'Rückseite hinzufügen',
    blackOut: 'Schwärzen',
    picture: 'Der Ausweis',
    blackOutHint:
      'Ziehen Sie einen Balken über jede Nummer, die der Empfänger nicht braucht. Die Zeilen mit <<< wiederholen die Seriennummer.',
    watermark: 'Wasserzeichen (optional)',
    watermarkHint: 'Nennen Sie den Zweck, etwa „Kopie nur für den Mietvertrag“. Es wird Teil der Bilder.',
    firstWatermark: 'Kopie',
    privacy: 'Es wird kein Text erkannt, und die Fotos werden beim Speichern oder Verlassen gelöscht.',
    saving: 'Kopie wird gespeichert …',
    leaveTitle: 'Diese Ausweiskopie verwerfen?',
    leaveMessage: 'Sie ist nicht gespeichert. Die Fotos werden gelöscht.',
  },
});
