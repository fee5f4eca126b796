export const en = {
  title: 'Call centre',
  problems: {
    own_case: 'You are part of this, so another agent must handle it.',
    interview_in_past: 'That time has passed. Choose a later one.',
    approval_incomplete: 'Approval needs five accepted documents, the interview and a passed riding test.',
  },
};

export const tr: typeof en = {
  title: 'Çağrı merkezi',
  problems: {
    own_case: 'Bu konunun tarafı olduğunuz için başka bir temsilci ilgilenmeli.',
    interview_in_past: 'Bu saat geçti. Daha ileri bir zaman seçin.',
    approval_incomplete: 'Onay için beş belgenin kabul edilmesi, mülakat ve başarılı bir sürüş testi gerekir.',
  },
};
