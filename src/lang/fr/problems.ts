import type { ProblemWords } from '../en/problems';

export const problems: ProblemWords = {
  cancelled: { title: 'Annulé', advice: 'Rien n’a été enregistré.' },
  'empty-file': {
    title: 'Ce fichier est vide',
    advice: 'Son téléchargement a pu échouer. Récupérez-le à nouveau ou choisissez une autre photo.'
  },
  'not-a-photo': {
    title: 'Ce fichier n’est pas une photo',
    advice: 'Choisissez une image JPEG, PNG ou HEIC.'
  },
  'unsupported-format': {
    title: 'Ce format n’est pas pris en charge',
    advice: 'Choisissez une image JPEG, PNG ou HEIC, ou convertissez d’abord celle-ci.'
  },
  damaged: {
    title: 'Cette photo est endommagée',
    advice: 'Une partie du fichier manque ou est illisible. Essayez une autre copie.'
  },
  'decode-failed': {
    title: 'Impossible d’ouvrir cette photo',
    advice: 'Ses données sont endommagées, ou d’un type que cet appareil ne sait pas décoder.'
  },
  'unreadable-file': {
    title: 'Impossible de lire ce fichier',
    advice: 'S’il se trouve dans un dossier en ligne, téléchargez-le, puis choisissez-le à nouveau.'
  },
  'file-too-large': {
    title: 'Fichier trop lourd',
    advice: 'La limite est de 50 Mo. Choisissez une copie plus légère.'
  },
  'too-many-pixels': {
    title: 'Image trop grande',
    advice: 'La limite est de 40 mégapixels. Choisissez une copie plus petite.'
  },
  'too-many-photos': { title: 'Trop de photos', advice: 'Choisissez-en 100 au plus à la fois.' },
  'too-small': {
    title: 'Image trop petite pour un filigrane',
    advice: 'Il faut 256 × 256 pixels. Désactivez le filigrane ou choisissez une photo plus grande.'
  },
  'owner-missing': {
    title: 'Indiquez un propriétaire',
    advice: 'Votre nom ou celui de votre studio convient.'
  },
  'owner-too-long': { title: 'Nom de propriétaire trop long', advice: '64 caractères au plus.' },
  'note-too-long': { title: 'Note trop longue', advice: '500 caractères au plus.' },
  'already-marked': {
    title: 'Cette photo porte déjà un filigrane Stillseal',
    advice:
      'Elle n’en recevra pas un second. Vous pouvez toujours retirer ses métadonnées et calculer son empreinte.'
  },
  'mark-unreadable': {
    title: 'Le filigrane n’a pas tenu',
    advice: 'Il n’a pas pu être relu dans le fichier final.'
  },
  leftovers: {
    title: 'Cette photo n’a pas pu être entièrement nettoyée',
    advice: 'Le contrôle final a trouvé des données cachées. La copie a donc été supprimée.'
  },
  'not-enough-storage': {
    title: 'Espace de stockage insuffisant',
    advice: 'Libérez de l’espace sur cet appareil, puis réessayez.'
  },
  interrupted: {
    title: 'L’app s’est fermée pendant le traitement',
    advice: 'Votre original est intact. Choisissez-le à nouveau pour recommencer.'
  },
  'record-missing': {
    title: 'Cette fiche n’est pas dans l’archive',
    advice: 'Elle a peut-être été supprimée.'
  },
  'record-unreadable': {
    title: 'Impossible de lire cette fiche',
    advice:
      'Son fichier est endommagé ou vient d’une version plus récente. Il est conservé tel quel.'
  },
  'image-missing': {
    title: 'L’image conservée est absente',
    advice:
      'La fiche vérifie toujours les copies, mais l’image en taille réelle n’est pas sur cet appareil.'
  },
  'image-changed': {
    title: 'L’image conservée a changé',
    advice: 'Elle ne correspond plus à l’empreinte de sa fiche.'
  },
  'zip-not-an-archive': {
    title: 'Ce n’est pas une archive Stillseal',
    advice: 'Choisissez le zip créé par « Exporter l’archive » sur votre autre téléphone.'
  },
  'zip-damaged': {
    title: 'Cette archive est endommagée',
    advice: 'Rien n’a été importé. Exportez-la à nouveau depuis votre autre téléphone.'
  },
  'zip-too-new': {
    title: 'Cette archive vient d’une version plus récente',
    advice: 'Rien n’a été importé. Mettez l’app à jour sur ce téléphone, puis réessayez.'
  },
  unexpected: { title: 'Cela n’a pas fonctionné', advice: 'Vos photos sont intactes. Réessayez.' }
};
