import type { LegalKind } from '@moto/contract/legal';

/** Shown until a manager publishes a text. They list what a text must cover, and are no legal advice. */
export const outlines: Record<LegalKind, { en: string; tr: string }> = {
  privacy: {
    en: `OUTLINE: a lawyer must complete this text.

1. Data controller: [company name, address, registration number and contact]

2. What is processed: your first name, phone number, addresses, location, orders and rides, kitchen notes, messages, call records and payment details. For drivers also the plate, photo and documents.

3. Purposes and legal grounds: [for each kind of data, with the ground for allergy notes and criminal records]

4. Who receives it: [restaurants, drivers, the payment, SMS and call providers, authorities, and any transfer abroad]

5. How it is collected, and how long it is kept: [methods and periods]

6. Your rights under KVKK, and how to use them: [where to apply]`,
    tr: `TASLAK: Bu metni bir avukat tamamlamalıdır.

1. Veri sorumlusu: [unvan, adres, sicil numarası ve iletişim bilgileri]

2. İşlenen veriler: adınız, telefon numaranız, adresleriniz, konumunuz, sipariş ve yolculuklarınız, mutfak notlarınız, mesajlarınız, arama kayıtlarınız ve ödeme bilgileriniz. Sürücüler için ayrıca plaka, fotoğraf ve belgeler.

3. İşleme amaçları ve hukuki sebepler: [her veri türü için; alerji notları ve adli sicil kaydı dahil]

4. Aktarılan taraflar: [restoranlar, sürücüler, ödeme, SMS ve arama sağlayıcıları, yetkili kurumlar ve varsa yurt dışına aktarım]

5. Toplama yöntemi ve saklama süreleri: [yöntemler ve süreler]

6. KVKK kapsamındaki haklarınız ve başvuru yolu: [başvuru adresi]`,
  },
  terms: {
    en: `OUTLINE: a lawyer must complete this text.

1. Who runs the service: [company name, address, registration number and contact]

2. The service: [the roles of the operator, restaurants and drivers]

3. Your account: [minimum age, proper use, suspension and deletion]

4. Prices and payment: [fares, the delivery fee, cash, cards and credit]

5. Cancellations and refunds: [when and how]

6. Safety, insurance and liability: [for rides and deliveries]

7. Complaints, governing law and changes to these terms: [details]`,
    tr: `TASLAK: Bu metni bir avukat tamamlamalıdır.

1. Hizmeti sunan: [unvan, adres, sicil numarası ve iletişim bilgileri]

2. Hizmetin kapsamı: [işletmecinin, restoranların ve sürücülerin rolleri]

3. Hesabınız: [yaş sınırı, kullanım kuralları, askıya alma ve silme]

4. Fiyatlar ve ödeme: [yolculuk ve teslimat ücretleri, nakit, kart ve bakiye]

5. İptal ve iade: [koşullar ve yöntem]

6. Güvenlik, sigorta ve sorumluluk: [yolculuklar ve teslimatlar için]

7. Şikâyetler, uygulanacak hukuk ve koşullardaki değişiklikler: [ayrıntılar]`,
  },
  precontract: {
    en: `OUTLINE: a lawyer must complete this text.

1. The seller, the items and the total are shown above. The intermediary is: [company name, address and contact]

2. Payment and delivery: [methods, times, taxes, and that placing the order obliges you to pay]

3. Right of withdrawal: [whether it applies to prepared food, and how to cancel]

4. Missing or wrong items: [how to report them, and how refunds are made]

5. Disputes: [where a consumer can apply]`,
    tr: `TASLAK: Bu metni bir avukat tamamlamalıdır.

1. Satıcı, ürünler ve toplam tutar yukarıda gösterilmiştir. Aracı hizmet sağlayıcı: [unvan, adres ve iletişim bilgileri]

2. Ödeme ve teslimat: [yöntemler, süreler, vergiler ve siparişin ödeme yükümlülüğü doğurduğu]

3. Cayma hakkı: [hazır yemekte uygulanıp uygulanmadığı ve iptal yolu]

4. Eksik ya da yanlış ürün: [bildirim ve iade yöntemi]

5. Uyuşmazlıklar: [tüketicinin başvurabileceği merciler]`,
  },
};
