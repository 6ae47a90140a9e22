import type { help as english } from '../en/help';

export const help: typeof english = {
  about: {
    screen: 'À propos',
    version: version => `Version ${version}`,
    offline: 'Entièrement hors ligne',
    offlineStatement:
      'Stillseal fait tout sur cet appareil et n’utilise jamais le réseau. Il n’y a ni compte, ni stockage en ligne, ni publicité, ni pistage.',
    disclaimer: 'Avertissement'
  },
  licences: {
    screen: 'Licences open source',
    intro: 'Stillseal s’appuie sur ces projets. Merci à leurs auteurs.'
  },
  faq: {
    screen: 'Questions fréquentes',
    topics: {
      removes: {
        title: 'Que retire le nettoyage ?',
        text: 'Tout sauf l’image et ses couleurs : le lieu, l’appareil, les dates, les noms, les vignettes, la vidéo animée et tout autre bloc caché. La copie reçoit aussi un nom de fichier neutre.'
      },
      original: {
        title: 'Mon original est-il modifié ?',
        text: 'Non. Stillseal crée un nouveau fichier, et votre original garde toutes ses métadonnées. Veillez à partager la copie.'
      },
      visible: {
        title: 'Une photo nettoyée peut-elle me trahir ?',
        text: 'Oui, par ce qu’elle montre : un panneau, un visage, la vue d’une fenêtre. Un spécialiste peut aussi relier des photos à un même appareil par le bruit de son capteur. Pour rester anonyme, utilisez Nettoyer et non Protéger, car un filigrane relie la photo à vous.'
      },
      survives: {
        title: 'À quoi le filigrane résiste-t-il ?',
        text: 'En général aux messageries, à la compression JPEG, au redimensionnement, au recadrage, aux quarts de tour et aux captures d’écran. Un très petit recadrage, une inclinaison, un filtre appuyé ou une personne déterminée peuvent l’effacer.'
      },
      means: {
        title: 'Que signifie une correspondance ?',
        text: 'Une correspondance exacte signifie que le fichier est celui de votre archive. Un filigrane signifie que l’image porte la même marque que votre fiche. Une marque peut être copiée : elle n’établit pas qui a pris la photo.'
      },
      modified: {
        title: 'Pourquoi une photo simplement envoyée est-elle « modifiée » ?',
        text: 'La plupart des messageries réduisent et réenregistrent les photos, ce qui change l’empreinte. Envoyez-la comme fichier ou document pour la garder intacte.'
      },
      lost: {
        title: 'Et si je perds mon téléphone, ou si j’en change ?',
        text: 'L’archive n’est dans aucune sauvegarde en ligne et disparaît avec l’app. Exportez-la depuis les réglages et gardez le zip en lieu sûr.'
      }
    }
  },
  privacy: {
    screen: 'Confidentialité',
    topics: {
      collects: {
        title: 'Stillseal ne collecte rien',
        text: 'Il n’y a ni compte, ni mesure d’audience, ni publicité, et le réseau n’est jamais utilisé. Un fichier ne quitte l’app que si vous l’enregistrez ou le partagez.'
      },
      keeps: {
        title: 'Ce qui reste sur cet appareil',
        text: 'Vos réglages et votre archive : chaque image finale avec sa vignette, son nom d’origine, ses empreintes, son propriétaire, sa note et son historique, ainsi que les métadonnées retirées, lieux compris. Rien ne part dans une sauvegarde en ligne.'
      },
      exports: {
        title: 'Ce que contiennent les exports',
        text: 'Aucun rapport ni zip d’archive ne contient les valeurs des métadonnées retirées. Un rapport ne contient le nom du fichier, la note ou le code de liaison que si vous l’activez.'
      },
      code: {
        title: 'Le code de liaison à l’appareil',
        text: 'Il est calculé ici à partir du modèle de l’appareil, de la version du système, d’un secret aléatoire et de l’empreinte de l’image. Il diffère pour chaque image et ne permet donc pas de vous suivre.'
      },
      permissions: {
        title: 'Autorisations',
        text: 'Stillseal demande l’accès à la photothèque quand vous y choisissez une photo, et le droit d’y ajouter des photos quand vous enregistrez. Il ne lit que les photos choisies.'
      },
      deleting: {
        title: 'Suppression',
        text: 'Supprimer une fiche efface son image et tout ce qui la concerne. « Supprimer toutes les données », dans les réglages, efface tout.'
      }
    }
  }
};
