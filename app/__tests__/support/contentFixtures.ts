import AsyncStorage from '@react-native-async-storage/async-storage';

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

export const storedText = async (slice: string) =>
  AsyncStorage.getItem(`records:${slice}`);

export const storedItems = async (slice: string) =>
  JSON.parse(await storedText(slice)).items;
