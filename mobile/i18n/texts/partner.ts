import * as board from './partner/board';
import * as menu from './partner/menu';
import * as importing from './partner/importing';
import * as settings from './partner/settings';

export const en = {
  ...board.en,
  ...menu.en,
  ...importing.en,
  ...settings.en,
  title: 'Orders board',
  tabs: {
    PartnerHome: 'Orders',
    PartnerMenu: 'Menu',
    PartnerHistory: 'History',
    PartnerSettings: 'Settings',
  },
  state: {
    open: 'Open',
    off: 'Switched off',
    away: 'Paused until you return',
    paused: 'Paused until {{time}}',
    opens: 'Opens: {{time}}',
    noHours: 'No opening hours',
  },
  sound: {
    try: 'Test the bell',
    blocked: 'The browser has muted the bell',
    turnOn: 'Turn on',
  },
  off: { title: 'Customers see you as closed', switchOn: 'Take orders' },
  away: {
    title: 'We paused your orders',
    body: 'Two orders in a row got no answer, so customers see you as closed.',
    back: 'I’m back',
  },
  pause: {
    title: 'Pause orders',
    body: 'No new orders come until the pause ends. Those on the board carry on.',
    resume: 'Resume orders',
  },
  problems: {
    restaurant_needed: 'Choose which of your restaurants this is for.',
    owners_only: 'Only an owner of the restaurant can do that.',
    dish_exists: 'That section already has a dish with this name.',
    menu_changed: 'The menu changed meanwhile. Check the prices before you try again.',
    menu_full: 'A menu holds at most 5,000 dishes.',
    menu_options_full: 'A menu holds at most 20,000 choices across all its dishes.',
    menu_file_too_large: 'That file is too large. Copy just the menu into a new file of at most 5 MB.',
    menu_file_too_many_rows: 'That file has more than 5,000 rows.',
    menu_file_unreadable: 'We couldn’t read that file. Save it again as XLSX or CSV.',
    menu_file_old_excel: 'That is an old or password-protected Excel file. Save it as XLSX, with no password.',
    menu_file_no_headings: 'We found no headings. Put “Name” and “Price” above those columns.',
    menu_file_two_prices: 'Several columns are prices. Keep only the one that customers pay.',
    menu_file_empty: 'There are no dishes in that file.',
    menu_file_has_problems: 'Some rows have problems, so nothing was saved.',
  },
};

export const tr: typeof en = {
  ...board.tr,
  ...menu.tr,
  ...importing.tr,
  ...settings.tr,
  title: 'Sipariş panosu',
  tabs: {
    PartnerHome: 'Siparişler',
    PartnerMenu: 'Menü',
    PartnerHistory: 'Geçmiş',
    PartnerSettings: 'Ayarlar',
  },
  state: {
    open: 'Açık',
    off: 'Siparişe kapalı',
    away: 'Siz dönene kadar molada',
    paused: 'Molada · bitiş {{time}}',
    opens: 'Açılış: {{time}}',
    noHours: 'Çalışma saati yok',
  },
  sound: {
    try: 'Zili dene',
    blocked: 'Tarayıcı zili sessize aldı',
    turnOn: 'Sesi aç',
  },
  off: { title: 'Müşteriler sizi kapalı görüyor', switchOn: 'Siparişe aç' },
  away: {
    title: 'Siparişlerinizi durdurduk',
    body: 'Üst üste iki sipariş yanıtsız kaldığı için müşteriler sizi kapalı görüyor.',
    back: 'Geri döndüm',
  },
  pause: {
    title: 'Mola ver',
    body: 'Mola bitene kadar yeni sipariş gelmez. Panodaki siparişler devam eder.',
    resume: 'Molayı bitir',
  },
  problems: {
    restaurant_needed: 'Bunun hangi restoranınız için olduğunu seçin.',
    owners_only: 'Bunu yalnızca restoranın sahibi yapabilir.',
    dish_exists: 'Bu kategoride aynı adla bir ürün zaten var.',
    menu_changed: 'Bu sırada menü değişti. Yeniden denemeden önce fiyatları kontrol edin.',
    menu_full: 'Bir menüde en fazla 5.000 ürün olabilir.',
    menu_options_full: 'Bir menüde toplam en fazla 20.000 seçenek olabilir.',
    menu_file_too_large: 'Dosya çok büyük. Yalnızca menüyü en fazla 5 MB’lık yeni bir dosyaya kopyalayın.',
    menu_file_too_many_rows: 'Dosyada 5.000’den fazla satır var.',
    menu_file_unreadable: 'Dosya okunamadı. XLSX ya da CSV olarak yeniden kaydedin.',
    menu_file_old_excel: 'Bu eski ya da parolalı bir Excel dosyası. Parolasız XLSX olarak kaydedin.',
    menu_file_no_headings: 'Başlık bulunamadı. Sütunların üstüne “Ürün” ve “Fiyat” yazın.',
    menu_file_two_prices: 'Birden çok fiyat sütunu var. Yalnızca müşterinin ödeyeceği fiyatı bırakın.',
    menu_file_empty: 'Dosyada hiç ürün yok.',
    menu_file_has_problems: 'Bazı satırlar sorunlu olduğu için hiçbir şey kaydedilmedi.',
  },
};
