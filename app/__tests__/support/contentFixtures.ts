export const tip = (id: string, title: string, cardCount = 4) => ({
  id,
  title,
  thumbnailUrl: `/images/${id}`,
  cards: Array.from({length: cardCount}, (_, index) => ({
    imageUrl: `/images/${id}-${index}`,
    text: `${title}, step ${index + 1}`,
  })),
  published: true,
  publishedAt: '2027-01-01T00:00:00.000Z',
});

export const qaEntry = (id: string, question: string, category = 'labor') => ({
  id,
  category,
  question,
  lines: [`First of ${id}`, `Second of ${id}`, `Third of ${id}`],
  cautions: `Caution of ${id}`,
  published: true,
  updatedAt: '2027-01-01T00:00:00.000Z',
  source: 'Article 55',
  asOf: '2027-01-01',
});

export const content = () => ({
  tips: [tip('hire', 'Hiring'), tip('lease', 'Signing a lease', 1)],
  qa: [
    qaEntry('holiday', '주휴수당은 언제 주나요?'),
    qaEntry('break', 'How long is a break?'),
    qaEntry('vat', 'When is VAT due?', 'tax'),
  ],
});

/** A slice of records as the phone stores it. */
export const recordEntry = (items: unknown[], version = 1) => ({
  items,
  _persist: {version, rehydrated: true},
});

/** A time that many minutes back, so that a list built by index is in order. */
export const minutesAgo = (minutes: number) =>
  new Date(Date.UTC(2026, 11, 1, 3) - minutes * 60_000).toISOString();

export const savedRegion = (label: string, age = 0) => ({
  id: label,
  createdAt: minutesAgo(age),
  sidoCode: '90',
  sigunguCode: '90110',
  dongCode: String(90110510 + age),
  label,
});
