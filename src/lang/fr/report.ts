import type { ReportWords } from '../en/report';

export const report: ReportWords = {
  title: 'Rapport de vérification',
  disclaimer:
    'Stillseal n’est pas un service de certification juridique, et ses rapports peuvent ne pas être acceptés par les tribunaux, les plateformes ou les organisations. Les résultats dépendent de la qualité de l’image, de l’état du fichier, de la compression et des modifications ultérieures.',
  steps: {
    decode: 'Lecture de la photo',
    strip: 'Retrait des métadonnées',
    watermark: 'Ajout du filigrane',
    encode: 'Écriture du nouveau fichier',
    hash: 'Calcul de l’empreinte'
  },
  checks: {
    exact: 'Correspondance exacte',
    watermark_match: 'Filigrane trouvé',
    watermark_modified: 'Filigrane trouvé, fichier modifié',
    none: 'Rien trouvé',
    intact: 'Copie conservée intacte',
    changed: 'Copie conservée modifiée',
    missing: 'Copie conservée absente'
  },
  badges: {
    fingerprinted: 'Empreinte calculée',
    watermarked: 'Avec filigrane',
    cleaned: 'Métadonnées retirées',
    unfinished: 'Traitement inachevé'
  },
  sections: {
    fingerprint: 'Empreinte SHA-256',
    image: 'Informations sur l’image',
    watermark: 'Filigrane invisible',
    metadata: 'Métadonnées',
    steps: 'Étapes du traitement',
    checks: 'Historique des vérifications',
    deviceCode: 'Code de liaison à l’appareil',
    about: 'À propos de ce rapport'
  },
  labels: {
    exported: 'Exporté le',
    owner: 'Propriétaire',
    processed: 'Date du traitement',
    record: 'Fiche',
    name: 'Nom du fichier d’origine',
    note: 'Note',
    dimensions: 'Dimensions',
    file: 'Fichier final',
    originalFormat: 'Format d’origine',
    originalSha256: 'SHA-256 de l’original, tel que reçu',
    watermarkId: 'Identifiant du filigrane',
    payload: 'Contenu',
    removed: 'Éléments retirés',
    kept: 'Reste dans le fichier',
    location: 'Données de localisation',
    when: 'Date et heure',
    step: 'Étape',
    result: 'Résultat',
    checked: 'Résultat, et SHA-256 du fichier vérifié'
  },
  groups: {
    location: 'Lieu',
    camera: 'Appareil photo',
    date: 'Date',
    software: 'Logiciel',
    other: 'Autres'
  },
  kept: { colour: 'Définition des couleurs', exif: 'EXIF', xmp: 'XMP', iptc: 'IPTC' },
  location: {
    found: 'Présentes',
    blank: 'Champs GPS vides',
    unreadable: 'Vérification impossible',
    none: 'Aucune'
  },
  pixels: 'pixels',
  none: 'Aucun',
  pictureOnly: 'L’image seule',
  done: 'Terminé',
  failed: 'Échec',
  thumbnail: 'Miniature de la photo',
  noThumbnail: 'Pas de miniature',
  noWatermark: 'Cette fiche n’a pas de filigrane.',
  noChecks: 'Aucun fichier n’a encore été comparé à cette fiche.',
  fingerprintMeaning:
    'Un fichier qui a cette empreinte est le fichier final, à l’octet près. Tout outil SHA-256 permet de le vérifier.',
  watermarkMeaning:
    'Le filigrane a été relu dans le fichier final. Il relie l’image au nom du propriétaire, mais un filigrane peut être copié\u00a0: il n’indique donc pas qui a pris la photo.',
  deviceCodeMeaning:
    'Calculé sur l’appareil qui a exporté ce rapport, à partir de son modèle, de son système, d’une valeur aléatoire privée et de l’empreinte. Il diffère pour chaque fichier.',
  madeOffline: 'Créé avec Stillseal, hors ligne. Les heures viennent de l’horloge de l’appareil.'
};
