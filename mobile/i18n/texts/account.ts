export const en = {
  devices: {
    title: 'My devices',
    current: 'This device',
    kinds: {
      android: 'Android',
      ios: 'iPhone or iPad',
      windows: 'Windows',
      mac: 'Mac',
      linux: 'Linux',
      unknown: 'Unknown device',
    },
    signedIn: 'Signed in: {{time}}',
    lastUsed: 'Last used: {{date}}',
    endOthers: 'Sign out the others',
    endOthersBody: 'You stay signed in on this device.',
    onlyThis: 'You are signed in nowhere else',
  },
  number: {
    title: 'Change my number',
    intro: 'We send a code to each number. Your history, addresses and cards come along.',
    current: 'Current number',
    new: 'New number',
    sendCodes: 'Send the codes',
    codeFor: 'Code sent to {{phone}}',
    submit: 'Change number',
    again: 'Edit the numbers or resend',
    changed: 'Your number has been changed',
    lost: 'Lost your old number?',
    lostBody:
      'Sign in with the new one and call us from Support. Your account moves over after a day. Don’t order with the new number until then.',
  },
  move: {
    title: 'Move to a new number',
    intro:
      'First ask about past orders, to be sure that the account is theirs. They must have signed in with the new number, and must not order with it until the move. After a day the account moves, and every device is signed out.',
    submit: 'Move in 24 hours',
    warning: 'Your number is about to change',
    waiting: 'This account moves to a new number: {{time}}',
    notYou: 'The call centre was told that you lost your number. If that wasn’t you, stop it now.',
    stop: 'Stop the move',
    stopped: 'Your number stays as it is',
  },
  seal: {
    title: 'Sealed identity',
    left: 'The driver deleted their account',
    leftBody: 'Their name, plate and identity card are under seal.',
    open: {
      title: 'Open the seal',
      effect: 'Your name and your reason go into the Activity record.',
      confirm: 'Open, on the record',
    },
    suspend: {
      title: 'Suspend driver',
      effect:
        'They can’t drive with any new account on the same number until an agent lifts this. They are told of no trip.',
      confirm: 'Suspend',
    },
    plate: 'Plate',
    keptUntil: 'Kept until',
    document: 'Identity card',
  },
  problems: {
    name_locked: 'An approved driver’s name matches their documents. Only Support can correct it.',
    number_not_yours: 'The current number that you typed isn’t this account’s.',
    number_taken: 'The new number has an account already. Sign in with it and delete that account first.',
    number_unchanged: 'The new number is the same as the current one.',
    number_change_waits: 'You can change your number once your order or ride has ended.',
    new_number_not_ready:
      'The new number must have signed in today, and have no orders, rides, application or working role.',
  },
};

export const tr: typeof en = {
  devices: {
    title: 'Cihazlarım',
    current: 'Bu cihaz',
    kinds: {
      android: 'Android',
      ios: 'iPhone ya da iPad',
      windows: 'Windows',
      mac: 'Mac',
      linux: 'Linux',
      unknown: 'Bilinmeyen cihaz',
    },
    signedIn: 'Giriş: {{time}}',
    lastUsed: 'Son kullanım: {{date}}',
    endOthers: 'Diğerlerinden çıkış yap',
    endOthersBody: 'Bu cihazda oturumunuz açık kalır.',
    onlyThis: 'Başka bir yerde açık oturumunuz yok',
  },
  number: {
    title: 'Numaramı değiştir',
    intro: 'Her iki numaraya da birer kod göndeririz. Geçmişiniz, adresleriniz ve kartlarınız sizinle gelir.',
    current: 'Şimdiki numara',
    new: 'Yeni numara',
    sendCodes: 'Kodları gönder',
    codeFor: '{{phone}} numarasına gelen kod',
    submit: 'Numarayı değiştir',
    again: 'Numaraları düzelt ya da yeniden gönder',
    changed: 'Numaranız değiştirildi',
    lost: 'Eski numaranızı mı kaybettiniz?',
    lostBody:
      'Yeni numaranızla giriş yapıp Destek’ten bizi arayın. Hesabınız bir gün sonra taşınır. O zamana kadar yeni numarayla sipariş vermeyin.',
  },
  move: {
    title: 'Yeni numaraya taşı',
    intro:
      'Önce geçmiş siparişleri sorarak hesabın arayana ait olduğundan emin olun. Yeni numarayla giriş yapmış olmalı ve taşınana kadar onunla sipariş vermemelidir. Hesap bir gün sonra taşınır ve tüm oturumlar kapanır.',
    submit: '24 saat sonra taşı',
    warning: 'Numaranız değişmek üzere',
    waiting: 'Bu hesap yeni bir numaraya taşınacak: {{time}}',
    notYou: 'Çağrı merkezine numaranızı kaybettiğiniz bildirildi. Bunu siz yapmadıysanız hemen durdurun.',
    stop: 'Taşımayı durdur',
    stopped: 'Numaranız değişmeyecek',
  },
  seal: {
    title: 'Mühürlü kimlik',
    left: 'Sürücü hesabını sildi',
    leftBody: 'Adı, plakası ve kimlik kartı mühür altında.',
    open: {
      title: 'Mührü aç',
      effect: 'Adınız ve gerekçeniz işlem kaydına geçer.',
      confirm: 'Kayda geçir ve aç',
    },
    suspend: {
      title: 'Sürücüyü askıya al',
      effect:
        'Bir temsilci askıyı kaldırana kadar aynı numarayla açılan hesapta sürücülük yapamaz. Hangi yolculuk olduğu söylenmez.',
      confirm: 'Askıya al',
    },
    plate: 'Plaka',
    keptUntil: 'Saklama sonu',
    document: 'Kimlik kartı',
  },
  problems: {
    name_locked: 'Onaylı sürücünün adı belgeleriyle eşleşir. Yalnızca Destek düzeltebilir.',
    number_not_yours: 'Yazdığınız şimdiki numara bu hesaba ait değil.',
    number_taken: 'Yeni numaranın zaten bir hesabı var. Önce o numarayla giriş yapıp o hesabı silin.',
    number_unchanged: 'Yeni numara şimdiki numarayla aynı.',
    number_change_waits: 'Numaranızı sipariş ya da yolculuk bittikten sonra değiştirebilirsiniz.',
    new_number_not_ready:
      'Yeni numarayla bugün giriş yapılmış olmalı ve o hesapta sipariş, yolculuk, başvuru ya da görev bulunmamalı.',
  },
};
