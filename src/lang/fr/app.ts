import type { app as english } from '../en/app';
import { agree, count } from './jobs';

export const app: typeof english = {
  common: {
    back: 'Retour',
    cancel: 'Annuler',
    close: 'Fermer',
    save: 'Enregistrer',
    delete: 'Supprimer',
    done: 'Terminé',
    showAll: amount => `Tout afficher (${amount})`,
    showFewer: 'Réduire',
    retry: 'Réessayer',
    loading: 'Chargement…',
    goHome: 'Aller à l’accueil',
    openSettings: 'Ouvrir les réglages',
    summary: 'Résumé',
    details: 'Détails',
    view: 'Affichage',
    photo: 'Photo',
    lost: 'Cette page n’existe pas',
    lostAdvice: 'Le lien n’est peut-être plus valable.',
    discard: 'Abandonner votre saisie ?',
    discardAdvice: 'Elle n’a pas été enregistrée.',
    discardAction: 'Abandonner',
    keepEditing: 'Continuer la saisie'
  },
  home: {
    screen: 'Accueil',
    tagline: 'Fonctionne hors ligne. Rien n’est envoyé.',
    records: amount => count(amount, 'fiche'),
    openArchive: 'Ouvrir l’archive',
    empty: 'Aucune image protégée pour l’instant',
    emptyAdvice: 'Les photos nettoyées ou protégées sont gardées ici, sur cet appareil seulement.',
    protect: 'Protéger une photo'
  },
  archive: {
    screen: 'Archive',
    search: 'Rechercher dans l’archive',
    searchHint: 'Propriétaire, fichier ou note',
    clearSearch: 'Effacer la recherche',
    filter: 'Filtre',
    filters: { all: 'Toutes', cleaned: 'Nettoyées', watermarked: 'Filigranées' },
    badges: {
      cleaned: 'Nettoyée',
      watermarked: 'Filigranée',
      fingerprinted: 'Empreinte seule',
      processing: 'En cours',
      failed: 'Échec'
    },
    empty: 'Votre archive est vide',
    noMatch: 'Aucune fiche ne correspond',
    noMatchAdvice: 'Essayez d’autres mots ou un autre filtre.',
    unreadable: amount => count(amount, 'fiche illisible'),
    unreadableAdvice:
      'Rien n’a été supprimé. Le fichier est peut-être endommagé, ou vient d’une version plus récente.',
    deleteNamed: name => `Supprimer ${name}`,
    confirmDelete: 'Supprimer cette fiche ?',
    confirmDeleteAdvice: name =>
      `La copie conservée de «\u00a0${name}\u00a0» et son historique seront supprimés définitivement. Votre original et les copies enregistrées ou partagées restent.`,
    deleted: 'Fiche supprimée'
  },
  record: {
    screen: 'Fiche',
    file: 'Fichier',
    name: 'Nom',
    originalName: 'Nom d’origine',
    created: 'Création',
    source: 'Provenance',
    dimensions: 'Dimensions',
    originalFormat: 'Format d’origine',
    outputFormat: 'Format de sortie',
    size: 'Taille du fichier',
    id: 'Identifiant de la fiche',
    note: 'Note',
    fingerprint: 'Empreinte SHA-256',
    fingerprints: 'Empreintes',
    originalFingerprint: 'Original, tel que reçu',
    outputFingerprint: 'Fichier final',
    copy: 'Copier l’empreinte entière',
    copied: 'Copiée',
    watermark: 'Filigrane',
    watermarkId: 'Identifiant',
    ownerHash: 'Code du propriétaire',
    markedOn: 'Apposé le',
    payload: version => `Contenu, version ${version}`,
    removed: 'Métadonnées retirées',
    removedNone: 'Rien n’a été retiré.',
    showValues: 'Afficher les valeurs',
    hideValues: 'Masquer les valeurs',
    valueElsewhere: 'Absente de cet appareil',
    log: 'Journal du traitement',
    stepFailed: 'Échec',
    history: 'Historique des vérifications',
    historyNone: 'Pas encore vérifiée.',
    reports: 'Rapports exportés',
    withCode: 'Avec le code de liaison',
    reverify: 'Revérifier',
    editNote: 'Modifier la note'
  },
  exporting: {
    title: 'Exporter un rapport',
    format: 'Format du rapport',
    hints: { pdf: 'À lire, avec une vignette.', json: 'Pour d’autres logiciels.' },
    withNameAndNote: 'Inclure le nom du fichier et la note',
    withDeviceCode: 'Inclure le code de liaison',
    deviceCodeHint: 'Lie ce rapport à cet appareil. Il ne permet pas de vous suivre.',
    deviceCode: 'Code de liaison à l’appareil',
    action: format => `Exporter en ${format}`
  },
  settings: {
    screen: 'Réglages',
    protect: 'Protection',
    owner: 'Propriétaire par défaut',
    ownerNone: 'Non défini',
    format: 'Format de sortie par défaut',
    display: 'Affichage',
    appearance: 'Apparence',
    appearances: { system: 'Système', light: 'Clair', dark: 'Sombre' },
    language: 'Langue',
    data: 'Vos données',
    help: 'Aide',
    erase: 'Supprimer toutes les données',
    eraseAdvice:
      'Les fiches, les images conservées et les réglages seront supprimés définitivement, et les codes de liaison changeront. Votre photothèque reste intacte.',
    eraseField: word => `Tapez ${word} pour confirmer`,
    eraseMismatch: word => `Tapez ${word}, en majuscules.`,
    eraseAction: 'Tout supprimer',
    erased: 'Toutes les données ont été supprimées'
  },
  move: {
    screen: 'Changer de téléphone',
    intro:
      'Votre archive n’est dans aucune sauvegarde en ligne. Pour l’emporter, exportez-la ici, puis importez le zip sur l’autre téléphone.',
    from: 'Sur l’ancien téléphone',
    withImages: 'Inclure les images en taille réelle',
    withImagesHint: size =>
      `Environ ${size}. Sans elles, les fiches vérifient toujours les copies.`,
    contents:
      'Le zip n’est pas chiffré. Il contient vos images, noms de fichiers, propriétaires et notes, mais aucune métadonnée retirée.',
    export: 'Exporter l’archive',
    nothing: 'Il n’y a pas encore de fiche à exporter.',
    exported: amount => count(amount, 'fiche préparée'),
    withoutImage: amount => `${amount} sans image en taille réelle.`,
    to: 'Sur le nouveau téléphone',
    importHint:
      'Chaque fiche et chaque image est d’abord contrôlée. Aucune fiche n’est ajoutée deux fois.',
    import: 'Importer une archive',
    imported: amount => count(amount, 'fiche ajoutée'),
    alreadyHere: (merged, unchanged) =>
      `${count(merged, 'complétée')}, ${unchanged} déjà ${agree(unchanged, 'présente')}.`
  }
};
