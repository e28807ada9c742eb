import type * as English from '../en/billing';

export const billing: typeof English.billing = {
  billing: {
    title: 'Bringsel Premium',
    premium: 'Premium',
    free: 'Kostenlos',
    features: {
      patternEditor: {
        name: 'Editor für Suchmuster',
        needed: 'Suchmuster gibt es mit Premium',
        benefit: 'Lege Parallelen oder ein Raster über ein Gebiet, mit Richtung und Abstand nach Wahl.',
      },
      trailCompare: {
        name: 'Trailvergleich',
        needed: 'Den Trailvergleich gibt es mit Premium',
        benefit: 'Sieh, wie genau dein Hund der gelegten Spur gefolgt ist und wo er sie verlassen hat.',
      },
      trackerInput: {
        name: 'Externe GPS-Tracker',
        needed: 'GPS-Tracker nutzt du mit Premium',
        benefit: 'Zeichne den Weg deines Hundes mit dem Tracker an seinem Geschirr auf.',
      },
      offlineMaps: {
        name: 'Mehr als eine Offline-Karte',
        needed: 'Weitere Offline-Karten gibt es mit Premium',
        benefit: 'Ein Gebiet ist kostenlos. Mit Premium hast du alle deine Suchgebiete auf dem Gerät.',
      },
      gpxExport: {
        name: 'GPX-Export',
        needed: 'Den GPX-Export gibt es mit Premium',
        benefit: 'Bring Tracks und Pläne auf Handgeräte und in andere Kartenprogramme.',
      },
    },
    plans: {
      yearly: { name: 'Jährlich', period: 'pro Jahr' },
      monthly: { name: 'Monatlich', period: 'pro Monat' },
    },
    status: {
      automatic: 'Verlängert sich am {{date}}',
      overdue: 'Zahlung fällig bis {{date}}',
      none: 'Läuft bis {{date}}',
    },
    manageIn: { apple: 'Im App Store verwalten', google: 'Bei Google Play verwalten' },
    active: 'Du hast Premium',
    afterExpiry: 'Wenn Premium endet, bleibt alles erhalten, und eine laufende Aufzeichnung geht weiter.',
    alsoIncluded: 'Außerdem in Premium',
    fromOperator: 'Frag, wer euren Server betreibt',
    fromOperatorHint:
      'Dieser Server verkauft keine Abos. Wer ihn betreibt, kann Premium für {{email}} freischalten. Es gilt dann hier von selbst.',
    granted: 'Auf eurem Server für dich freigeschaltet',
    included: 'In Premium',
    noPrices: 'Die Preise ließen sich nicht laden',
    onFreeTier: 'Du nutzt Bringsel kostenlos',
    onPhone: 'Abonniere auf deinem Handy',
    onPhoneHint:
      'Melde dich in der Bringsel-App als {{email}} an und öffne Einstellungen, dann Abo. Premium gilt dann auch hier von selbst.',
    overdue: 'Der Store konnte nicht abbuchen. Aktualisiere dort deine Zahlungsart, um Premium zu behalten.',
    plan: 'Laufzeit',
    privacy: 'Datenschutz',
    restore: 'Kauf wiederherstellen',
    smallPrint: 'Du zahlst über dein Store-Konto. Das Abo verlängert sich, bis du es dort kündigst.',
    staysFree: 'Aufzeichnung, Hunde, Training und Einsätze bleiben kostenlos.',
    subscribe: 'Abonnieren',
    subscription: 'Abo',
    terms: 'Nutzungsbedingungen',
    unlocked: 'Premium ist freigeschaltet.',
  },
  errors: {
    no_subscription: 'Für dieses Konto wurde kein laufendes Abo gefunden.',
    premium_required: 'Dafür brauchst du Premium. Du findest es in den Einstellungen unter Abo.',
    purchase_already_owned: 'Dein Store-Konto hat dieses Abo schon. Wähle „Kauf wiederherstellen“.',
    purchase_cancelled: 'Der Kauf wurde abgebrochen. Es wurde nichts abgebucht.',
    purchase_of_other_account:
      'Dieses Abo gehört zu einem anderen Bringsel-Konto. Melde dich mit diesem an, um es zu nutzen.',
    purchase_pending: 'Der Store wartet auf die Zahlung. Sobald sie eingeht, wird Premium freigeschaltet.',
    purchase_refused:
      'Der Store hat den Kauf abgelehnt. Prüfe dort deine Zahlungsart und versuche es erneut.',
    receipt_invalid: 'Der Store bestätigt diesen Kauf nicht.',
    store_not_set_up: 'Dieser Server nimmt keine Käufe aus diesem Store an. Frag, wer ihn betreibt.',
    store_unavailable:
      'Der Store ist nicht erreichbar. Versuche es später erneut; ein getätigter Kauf geht nicht verloren.',
  },
};
