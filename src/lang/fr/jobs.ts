import type { jobs as english } from '../en/jobs';

/** French counts 0 and 1 as singular. Every word of `phrase` takes the plural. */
export const agree = (amount: number, phrase: string): string =>
  amount < 2 ? phrase : phrase.replace(/\S+/g, '$&s');

export const count = (amount: number, phrase: string): string =>
  `${amount.toLocaleString('fr')} ${agree(amount, phrase)}`;

export const jobs: typeof english = {
  kinds: {
    clean: { title: 'Nettoyer', hint: 'Retirer le lieu et les autres métadonnées cachées' },
    protect: { title: 'Protéger', hint: 'Ajouter un filigrane invisible et garder une fiche' },
    verify: { title: 'Vérifier', hint: 'Comparer une copie à votre archive' }
  },
  importing: {
    library: 'Photothèque',
    files: 'Fichiers',
    one: 'Choisissez une image JPEG, PNG ou HEIC.',
    many: limit => `Choisissez jusqu’à ${limit} photos. Vos originaux ne sont jamais modifiés.`,
    reading: 'Lecture…',
    denied: 'Stillseal n’a pas accès à votre photothèque',
    deniedAdvice: 'Choisissez la photo dans Fichiers, ou autorisez l’accès dans les réglages.',
    nothing: 'Aucune photo choisie',
    nothingAdvice:
      'Choisissez une photo pour commencer. Ce qui est terminé se trouve dans l’archive.',
    choose: 'Choisir une photo',
    sharedScreen: 'Partagé avec Stillseal',
    shared: amount => count(amount, 'photo reçue'),
    sharedQuestion: 'Que voulez-vous faire ?'
  },
  progress: {
    label: 'Progression',
    stopping: 'Arrêt…',
    starting: 'Démarrage…',
    photoOf: (position, total) => `Photo ${position} sur ${total}`,
    stages: {
      decode: 'Ouverture de la photo…',
      strip: 'Retrait des métadonnées…',
      watermark: 'Ajout du filigrane…',
      encode: 'Écriture du nouveau fichier…',
      hash: 'Calcul de l’empreinte…',
      search: 'Recherche d’un filigrane…',
      compare: 'Comparaison avec la fiche…',
      pack: 'Préparation de l’archive…',
      check: 'Contrôle de l’archive…',
      merge: 'Ajout des fiches…'
    }
  },
  review: {
    screen: 'Métadonnées',
    location: {
      found: {
        badge: 'Contient un lieu',
        advice:
          'Quiconque reçoit ce fichier peut voir où la photo a été prise. Le nettoyage retire ce lieu.'
      },
      blank: {
        badge: 'Champs de lieu vides',
        advice:
          'Votre téléphone a pu les vider dans cette copie : l’original contient peut-être encore une position. Partagez la copie nettoyée.'
      },
      unreadable: {
        badge: 'Peut contenir un lieu',
        advice:
          'Une partie du fichier qui peut contenir un lieu est illisible. Le nettoyage la retire.'
      },
      none: {
        badge: 'Aucun lieu trouvé',
        advice: 'Ce fichier ne contient ni coordonnées ni nom de lieu.'
      }
    },
    noTags: 'Aucune métadonnée trouvée',
    noTagsAdvice: 'Vous pouvez tout de même créer une copie au nom neutre, avec son empreinte.',
    marked: 'Cette photo porte un filigrane Stillseal',
    markedMany: amount => `Filigrane Stillseal dans ${count(amount, 'photo')}`,
    markedBadge: 'Porte un filigrane',
    markedAdvice: 'Le nettoyage ne le retire pas, et il relie la photo à son propriétaire.',
    options: 'Options',
    keepOrientation: 'Garder l’orientation',
    keepOrientationHint: 'Fait pivoter les pixels pour que la photo reste droite.',
    lossless: 'Garder la qualité d’origine',
    losslessHint: 'Laisse les pixels tels quels. Le fichier ne grossit pas.',
    losslessSome: (amount, total) => `S’applique à ${amount} sur ${total} : les JPEG déjà droits.`,
    losslessNone: 'Seulement pour un JPEG qu’il ne faut pas faire pivoter.',
    clean: amount => (amount === 1 ? 'Nettoyer' : `Nettoyer ${amount} photos`)
  },
  protect: {
    screen: 'Options de protection',
    owner: 'Propriétaire',
    ownerHint:
      'Le filigrane relie la photo à ce texte. Quiconque devine le texte peut le confirmer.',
    steps: 'Étapes',
    strip: 'Retirer les métadonnées',
    stripHint: 'Retire le lieu, l’appareil et les dates.',
    keeps: 'Les métadonnées resteront dans le fichier',
    keepsLocation: 'Le lieu restera dans le fichier',
    keepsAdvice:
      'Tout lieu est conservé, ainsi que l’appareil et son numéro de série, les dates, les noms, les légendes et la vignette intégrée.',
    watermark: 'Intégrer un filigrane',
    watermarkHint:
      'Invisible, et conçu pour résister aux messageries, recadrages et captures d’écran.',
    fingerprint: 'Empreinte',
    fingerprintHint: 'SHA-256, toujours activée.',
    format: 'Format de sortie',
    formats: { png: 'PNG sans perte', jpeg: 'JPEG qualité 95' },
    pngHint: 'Recommandé. Le filigrane garde toute sa force.',
    jpegWarning: 'Le JPEG affaiblit le filigrane',
    jpegAdvice: 'Le fichier est plus léger, mais ne garde qu’une des deux couches du filigrane.',
    note: 'Note (facultative)',
    run: amount => (amount === 1 ? 'Lancer' : `Lancer sur ${amount} photos`)
  },
  batch: {
    photos: 'Photos',
    located: (amount, total) =>
      `${amount} sur ${total} ${amount < 2 ? 'contient' : 'contiennent'} un lieu`,
    unsure: amount => `${amount} ${amount < 2 ? 'peut' : 'peuvent'} en contenir un`,
    refused: amount => count(amount, 'fichier écarté'),
    screen: 'Résultats',
    finished: {
      clean: (amount, total) => `${count(amount, 'nettoyée')} sur ${total}`,
      protect: (amount, total) => `${count(amount, 'protégée')} sur ${total}`,
      verify: (amount, total) => `${count(amount, 'vérifiée')} sur ${total}`
    },
    unfinished: amount => `${amount} non ${agree(amount, 'traitée')}`,
    saveAll: 'Tout enregistrer',
    saved: amount => `${count(amount, 'photo enregistrée')} dans Photos`
  },
  result: {
    screen: 'Résultat',
    cleaned: 'Votre copie nettoyée est prête',
    protected: 'Votre photo est protégée',
    recorded: 'L’empreinte est enregistrée',
    unmarked: 'Cette copie n’a pas de filigrane',
    unmarkedAdvice: 'Il n’a pas pu être relu dans le JPEG. Protégez à nouveau l’original, en PNG.',
    inspection: 'Contrôle final',
    nothingLeft: 'Plus aucune métadonnée',
    pictureOnly: 'Le fichier final a été relu. Il ne contient que l’image.',
    pictureAndColour: 'Le fichier final a été relu. Il ne contient que l’image et ses couleurs.',
    kept: 'Métadonnées conservées, à votre demande',
    keptLocation: 'Ce fichier contient encore son lieu',
    keptBlocks: blocks =>
      `Le fichier final a été relu. Il contient les données ${blocks} de l’original.`,
    stepsDone: 'Étapes effectuées',
    openRecord: 'Ouvrir la fiche',
    share: 'Partager',
    save: 'Enregistrer',
    saved: 'Enregistrée dans Photos',
    denied: 'Stillseal n’a pas le droit d’enregistrer dans Photos',
    deniedAdvice: 'Autorisez-le dans les réglages. Le fichier reste dans votre archive.'
  },
  verify: {
    checking: 'Vérification en cours',
    resultScreen: 'Vérification',
    exact: {
      badge: 'Inchangé',
      meaning: 'Ce fichier est identique, à l’octet près, à celui de votre archive.'
    },
    watermark_modified: {
      badge: 'Correspond à une fiche',
      meaning: 'Son filigrane appartient à l’une de vos fiches, mais ce n’est plus le même fichier.'
    },
    watermark_match: {
      badge: 'Aucune fiche ici',
      meaning:
        'Cette image porte un filigrane Stillseal, mais sa fiche n’est pas dans cette archive.'
    },
    none: {
      badge: 'Aucune correspondance',
      meaning:
        'Aucun filigrane n’a pu être lu, et aucun fichier final de votre archive n’a cette empreinte.'
    },
    noneAdvice:
      'Si la photo n’est qu’une petite partie d’une capture d’écran, recadrez-la et réessayez.',
    another: 'Vérifier une autre photo',
    enlarge: picture => `${picture}, agrandir`,
    originalBadge: 'Votre original',
    original: 'C’est l’original de l’une de vos fiches',
    originalAdvice:
      'C’est le fichier tel qu’il était avant Stillseal, avec ses éventuelles métadonnées.',
    ownerKnown: 'Propriétaire correspondant au filigrane',
    ownerUnknown: 'Son propriétaire ne correspond à aucun de ceux de votre archive.',
    how: 'Comment il a été reconnu',
    byFingerprint: 'Son empreinte SHA-256 est celle de la fiche.',
    by: {
      fine: 'La couche fine du filigrane a été lue. Elle ne subsiste que là où les pixels sont exactement ceux que Stillseal a écrits.',
      sturdy:
        'La couche robuste du filigrane a été lue : un léger motif de luminosité qui résiste à la compression, au redimensionnement et aux captures d’écran.'
    },
    record: 'Fiche correspondante',
    stored: 'Dans votre archive',
    checked: 'Fichier vérifié',
    changed: 'Ce qui a changé',
    edits: {
      resized: 'Redimensionnée',
      cropped: 'Recadrée',
      framed: 'Placée dans une image plus grande',
      turned: 'Pivotée',
      mirrored: 'Inversée en miroir',
      toned: 'Couleurs ou luminosité modifiées',
      resaved: 'Réenregistrée'
    },
    areas: amount =>
      amount === 1
        ? '1 zone diffère. Elle est encadrée.'
        : `${amount} zones diffèrent. Elles sont encadrées.`,
    noAreas:
      'Aucune zone ne semble différente. De très petites retouches peuvent passer inaperçues.',
    notLinedUp:
      'Les deux images n’ont pas pu être superposées : rien n’est encadré. Comparez-les à l’œil.',
    unsaved: 'Cette vérification n’a pas été ajoutée à la fiche'
  }
};
