import type { Topic } from '@/features/learn/rules/lecture';

export type Language = 'en' | 'ko';

export type Sample = Record<Language, string> & {
  /** Names the video in videos/. */
  name: string;
  topic: Topic;
  seconds: number;
  /** Each language has a heading and a line of notes. */
  chapters: ({ start: number } & Record<Language, [string, string]>)[];
};

/** Invented lectures for a local start. They give no doses. After a change, run makeVideos.ts. */
export const samples: Sample[] = [
  {
    name: 'cough-and-cold',
    topic: 'otc',
    seconds: 360,
    en: 'Cough and cold: four questions to ask first',
    ko: '감기 상담, 먼저 물어볼 네 가지',
    chapters: [
      {
        start: 0,
        en: [
          'Who is it for?',
          'The buyer is often not the patient. Ask about age, pregnancy and breastfeeding.',
        ],
        ko: [
          '누가 드실 약인가요?',
          '사러 온 분이 환자가 아닐 때가 많아요. 나이와 임신·수유 여부를 확인해요.',
        ],
      },
      {
        start: 95,
        en: [
          'Which symptoms, and since when?',
          'Let them say it in their own words, then ask what bothers them most.',
        ],
        ko: ['어떤 증상이 언제부터 있었나요?', '끝까지 들은 뒤 가장 불편한 증상을 물어요.'],
      },
      {
        start: 190,
        en: [
          'What else do they take?',
          'Combination products can repeat an ingredient that they already take.',
        ],
        ko: ['함께 드시는 약이 있나요?', '복합제는 이미 복용 중인 약과 성분이 겹칠 수 있어요.'],
      },
      {
        start: 280,
        en: ['What have they tried?', 'Ask to see the box, or a photo of it.'],
        ko: ['이미 써 본 약이 있나요?', '약 상자나 사진을 보여 달라고 해요.'],
      },
    ],
  },
  {
    name: 'child-prescription',
    topic: 'rx',
    seconds: 300,
    en: 'Reading a child’s prescription',
    ko: '소아 처방전 검토하기',
    chapters: [
      {
        start: 0,
        en: [
          'Confirm the child and the weight',
          'Brothers and sisters often come together. Keep their prescriptions apart.',
        ],
        ko: ['환아와 체중 확인', '형제자매가 함께 오면 처방전을 따로 놓고 조제해요.'],
      },
      {
        start: 85,
        en: ['Check each unit', 'Syrups of one name can come in more than one strength.'],
        ko: ['단위와 함량 확인', '이름이 같은 시럽도 함량이 다를 수 있어요.'],
      },
      {
        start: 205,
        en: [
          'Show the carer how to measure',
          'Point to the line on the measuring device, and let them try it.',
        ],
        ko: ['보호자에게 계량법 안내', '계량 도구의 눈금을 짚어 주고 직접 해 보게 해요.'],
      },
    ],
  },
  {
    name: 'supplement-history',
    topic: 'supplement',
    seconds: 240,
    en: 'Taking a supplement history',
    ko: '복용 중인 영양제 파악하기',
    chapters: [
      {
        start: 0,
        en: [
          'Ask by example',
          'Few people count vitamins, red ginseng or herbal teas as something they take.',
        ],
        ko: ['예를 들어 묻기', '비타민, 홍삼, 건강즙은 묻지 않으면 빠뜨리기 쉬워요.'],
      },
      {
        start: 70,
        en: ['Look for overlaps', 'Lay the labels side by side and compare their ingredients.'],
        ko: ['겹치는 성분 찾기', '제품 라벨을 나란히 놓고 성분을 비교해요.'],
      },
      {
        start: 160,
        en: ['Write one list', 'Medicines and supplements belong on the same page.'],
        ko: ['한 장에 정리하기', '약과 영양제를 한 목록에 적어 드려요.'],
      },
    ],
  },
  {
    name: 'private-label',
    topic: 'expansion',
    seconds: 300,
    en: 'A first private-label product',
    ko: '약국 PB 제품 시작하기',
    chapters: [
      {
        start: 0,
        en: [
          'Start from what people ask for',
          'For a month, note each request that the shelf could not meet.',
        ],
        ko: ['손님이 찾는 것에서 출발', '찾는 분은 있는데 없었던 제품을 한 달 동안 적어 봐요.'],
      },
      {
        start: 100,
        en: ['Choose a manufacturer', 'Compare quality certificates, minimum orders and lead times.'],
        ko: ['제조사 고르기', '품질 인증, 최소 주문 수량, 납기를 비교해요.'],
      },
      {
        start: 210,
        en: ['Count the cost of stock', 'Work out whether the first order sells before it expires.'],
        ko: ['재고 부담 따져 보기', '첫 물량을 소비기한 안에 팔 수 있는지 계산해요.'],
      },
    ],
  },
  {
    name: 'when-to-refer',
    topic: 'otc',
    seconds: 240,
    en: 'When to refer to a doctor',
    ko: '진료를 권해야 할 때',
    chapters: [
      {
        start: 0,
        en: ['Listen for warning signs', 'Severe, sudden or worsening symptoms need more than self-care.'],
        ko: ['위험 신호 알아채기', '심하거나 갑작스럽거나 나빠지는 증상은 진료가 필요해요.'],
      },
      {
        start: 80,
        en: [
          'People who need extra care',
          'Refer sooner for infants, in pregnancy and with long-term illness.',
        ],
        ko: ['더 주의할 환자', '영유아, 임부, 만성질환자에게는 더 일찍 진료를 권해요.'],
      },
      {
        start: 165,
        en: [
          'Say where to go, and how soon',
          'A clear next step is easier to follow than a general warning.',
        ],
        ko: ['언제 어디로 갈지 안내', '막연한 경고보다 구체적인 안내가 도움이 돼요.'],
      },
    ],
  },
  {
    name: 'calling-the-prescriber',
    topic: 'rx',
    seconds: 180,
    en: 'Calling the prescriber',
    ko: '처방 문의 전화하기',
    chapters: [
      {
        start: 0,
        en: ['Prepare before you dial', 'Have the prescription, the question and your source at hand.'],
        ko: ['전화하기 전 준비', '처방전, 문의할 내용, 근거 자료를 옆에 둬요.'],
      },
      {
        start: 55,
        en: ['One concern, one suggestion', 'Say what you found, and what you would propose.'],
        ko: ['문제 하나에 제안 하나', '확인한 내용과 대안을 짧게 전해요.'],
      },
      {
        start: 125,
        en: ['Record the answer', 'Note who answered, when, and what was agreed.'],
        ko: ['답변 기록하기', '누가 언제 어떻게 답했는지 남겨요.'],
      },
    ],
  },
  {
    name: 'supplement-labels',
    topic: 'supplement',
    seconds: 240,
    en: 'Reading a supplement’s label',
    ko: '건강기능식품 표시사항 읽기',
    chapters: [
      {
        start: 0,
        en: ['Supplement or ordinary food?', 'Look for the health functional food mark on the package.'],
        ko: ['일반 식품과 구별하기', '포장에서 건강기능식품 마크를 찾아요.'],
      },
      {
        start: 75,
        en: ['Per serving, or per capsule?', 'Compare products on the same basis.'],
        ko: ['함량의 기준 확인', '1일 섭취량당인지 1캡슐당인지 맞춰서 비교해요.'],
      },
      {
        start: 170,
        en: ['Read the cautions aloud', 'Allergens and cautions are in the smallest print.'],
        ko: ['주의사항 함께 읽기', '알레르기 성분과 주의사항은 글씨가 작아 놓치기 쉬워요.'],
      },
    ],
  },
  {
    name: 'home-visits',
    topic: 'expansion',
    seconds: 360,
    en: 'Home pharmacy services',
    ko: '방문약료, 첫 방문 준비',
    chapters: [
      {
        start: 0,
        en: ['Before the visit', 'Get consent, and agree on a time when a carer can be there.'],
        ko: ['방문 전 준비', '동의를 받고 보호자가 함께할 수 있는 시간을 정해요.'],
      },
      {
        start: 110,
        en: ['Gather every medicine', 'Look in the drawer, the bag and the fridge together.'],
        ko: ['집 안의 약 모으기', '서랍, 가방, 냉장고를 환자와 함께 살펴봐요.'],
      },
      {
        start: 250,
        en: ['Report and follow up', 'Share what you found with the care team, and set the next call.'],
        ko: ['결과 공유와 사후 관리', '담당 의료진과 결과를 나누고 다음 연락일을 정해요.'],
      },
    ],
  },
  {
    name: 'heartburn',
    topic: 'otc',
    seconds: 300,
    en: 'Heartburn at the counter',
    ko: '속쓰림 상담의 흐름',
    chapters: [
      {
        start: 0,
        en: ['Let them describe it', 'Ask where it is, when it comes and how long it has gone on.'],
        ko: ['증상 듣기', '어디가 언제 쓰린지, 얼마나 됐는지 물어요.'],
      },
      {
        start: 90,
        en: ['Rule out what cannot wait', 'Chest pain, black stools or trouble swallowing need a doctor.'],
        ko: ['급한 경우 가려내기', '흉통, 검은 변, 삼킴 곤란이 있으면 바로 진료를 안내해요.'],
      },
      {
        start: 200,
        en: ['Review medicines and habits', 'Ask about painkillers, late meals and alcohol.'],
        ko: ['복용약과 생활 습관 확인', '진통제, 야식, 음주에 대해 물어요.'],
      },
    ],
  },
  {
    name: 'teach-back',
    topic: 'rx',
    seconds: 240,
    en: 'Counselling that patients remember',
    ko: '기억에 남는 복약지도',
    chapters: [
      {
        start: 0,
        en: ['Begin with what they know', 'Ask what the doctor said the medicine is for.'],
        ko: ['아는 것부터 확인', '병원에서 어떤 약이라고 들었는지 물어요.'],
      },
      {
        start: 65,
        en: ['Three points at most', 'Say the most important one first, in everyday words.'],
        ko: ['핵심은 세 가지까지', '가장 중요한 것부터 쉬운 말로 전해요.'],
      },
      {
        start: 150,
        en: ['Ask them to say it back', 'It tests your explanation, not the patient.'],
        ko: ['다시 말해 보게 하기', '설명이 잘 전해졌는지 확인하는 과정이에요.'],
      },
    ],
  },
  {
    name: 'supplements-with-medicines',
    topic: 'supplement',
    seconds: 300,
    en: 'Supplements alongside medicines',
    ko: '약과 영양제 함께 먹기',
    chapters: [
      {
        start: 0,
        en: [
          'Start from the prescription',
          'Check each ingredient against the medicines in a current reference.',
        ],
        ko: ['처방약부터 확인', '최신 자료에서 성분별 상호작용을 확인해요.'],
      },
      {
        start: 105,
        en: ['Ask about planned surgery', 'The surgical team needs the whole list in good time.'],
        ko: ['수술·시술 계획 묻기', '복용 목록 전체를 의료진에게 미리 알리게 해요.'],
      },
      {
        start: 215,
        en: ['Be honest about the evidence', 'Say what is known, and what is not.'],
        ko: ['근거는 있는 그대로', '밝혀진 것과 아직 모르는 것을 나눠서 말해요.'],
      },
    ],
  },
  {
    name: 'social-media',
    topic: 'expansion',
    seconds: 180,
    en: 'Social-media marketing for a pharmacy',
    ko: '약국 SNS 마케팅',
    chapters: [
      {
        start: 0,
        en: ['Write for your neighbours', 'Opening hours and seasonal questions make good first posts.'],
        ko: ['동네 이웃에게 쓰기', '영업시간과 계절마다 자주 받는 질문부터 올려요.'],
      },
      {
        start: 60,
        en: ['Know the limits', 'Check the advertising rules, and never show a patient or a prescription.'],
        ko: ['지켜야 할 선', '광고 규정을 확인하고 환자나 처방전은 절대 노출하지 않아요.'],
      },
      {
        start: 130,
        en: ['Keep a pace that you can hold', 'Plan a month of posts at one sitting.'],
        ko: ['꾸준히 올리기', '한 달 치 글을 한 번에 계획해요.'],
      },
    ],
  },
];
