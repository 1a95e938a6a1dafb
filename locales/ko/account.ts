import type { account as english } from '@/locales/en/account';
import type { Translation } from '@/locales/translation';

export const account: Translation<typeof english> = {
  tagline: '세고, 계산하고, 배우고.\n약국 조제대를 위해 만들었어요.',
  signIn: {
    title: '로그인',
    email: '이메일 주소',
    badEmail: 'you@example.com 형식으로 입력해 주세요.',
    sendCode: '인증번호 받기',
    noPassword: '비밀번호는 필요 없어요. 이메일로 인증번호를 보내 드리고, 처음이라면 계정도 만들어 드려요.',
    haveCode: '받은 번호 입력',
    enterCode: '인증번호 입력',
    code: '인증번호',
    sentTo: '{{email}} 주소로 보냈어요.',
    change: '변경',
    resend: '인증번호 다시 받기',
    resendIn: '{{time}} 후에 다시 받을 수 있어요',
    resent: '새 인증번호를 보냈어요.',
    problems: {
      unreachable: '서버에 연결할 수 없어요. 인터넷 연결을 확인해 주세요.',
      tooSoon: '요청이 너무 많아요. 1분 뒤에 다시 시도해 주세요.',
      addressRefused: '이 주소로는 인증번호를 보낼 수 없어요. 주소를 확인해 주세요.',
      wrongCode: '인증번호가 틀렸거나 만료됐어요. 다시 확인하거나 새로 받아 주세요.',
      shortCode: '인증번호를 끝까지 입력해 주세요.',
    },
    ended: {
      refused: '로그인이 만료됐어요. 다시 로그인해 주세요.',
      deleted: '계정이 삭제되어 이 기기의 데이터도 지웠어요.',
    },
  },
  welcome: { title: '반가워요', continue: '시작하기', otherAddress: '다른 이메일로 로그인' },
  profile: {
    name: '표시 이름',
    nameHint: '상담 상대에게 보이는 이름이에요.',
    nameNeeded: '이름을 입력해 주세요.',
    role: '역할',
    roleHints: {
      pharmacist: '계산기, 알약 세기, 강의, 개국 상담을 이용해요.',
      advisor: '관리자가 확인한 뒤 승인해요. 그때까지는 약사로 이용할 수 있어요.',
    },
  },
  roles: { pharmacist: '약사', advisor: '자문 약사', admin: '관리자' },
  advisorRequested: '자문 약사 승인 대기',
  notSaved: '저장하지 못했어요. 인터넷 연결을 확인하고 다시 시도해 주세요.',
  settings: '설정',
  account: '계정',
  editProfile: '프로필 수정',
  language: '언어',
  signOut: {
    action: '로그아웃',
    anyway: '그래도 로그아웃',
    title: '로그아웃할까요?',
    message: '이 기기에서 내 데이터를 지워요. 동기화된 내용은 다시 로그인하면 볼 수 있어요.',
    unsent: '아직 보내지 않은 변경 내용이나 임시 저장 {{count}}건이 사라져요.',
  },
  deletion: {
    action: '데이터 삭제 요청',
    title: '데이터를 삭제할까요?',
    confirm: '삭제 요청하기',
    message:
      '프로필, 시나리오, 수강 기록, 상담과 메시지가 30일 이내({{due}}까지)에 영구 삭제돼요. 그때까지는 약셈을 계속 쓸 수 있어요.',
    requested: '{{requested}}에 삭제를 요청했어요. {{due}}까지 데이터가 삭제돼요.',
  },
  privacy: {
    title: '저장하는 정보',
    profile: {
      title: '프로필',
      text: '이메일 주소, 표시 이름, 역할과 로그인 기록을 저장해요. 다른 사람에게는 함께하는 상담에서 표시 이름만 보여요.',
    },
    scenarios: {
      title: '임대 수익 시나리오',
      text: '다른 기기에서도 볼 수 있도록 이름과 금액을 저장해요. 자문 약사는 질문에 첨부한 시나리오만 볼 수 있어요.',
    },
    consultations: {
      title: '상담',
      text: '질문과 메시지를 저장해요. 본인과 담당 자문 약사, 그리고 배정을 맡은 관리자만 볼 수 있어요.',
    },
    lectures: { title: '수강 기록', text: '강의마다 어디까지 봤는지, 어떤 강의를 마쳤는지 저장해요.' },
    never: {
      title: '저장하지 않는 정보',
      text: '시럽 계산, 환자 체중, 알약 개수는 저장하지 않아요. 사진은 개수를 센 뒤 바로 버리고, 서버에는 최근 요청 시각만 남아요.',
    },
    device: {
      title: '이 기기',
      text: '오프라인에서도 쓸 수 있도록 내 데이터의 사본과 임시 저장 글을 보관해요. 로그아웃하면 지워져요.',
    },
    deletion: {
      title: '모두 삭제하려면',
      text: '내 정보에서 ‘데이터 삭제 요청’을 눌러 주세요. 관리자가 30일 이내에 계정과 모든 데이터를 삭제해요.',
    },
  },
  credits: {
    title: '출처와 라이선스',
    photos: {
      title: '알약 세기 학습에 쓴 사진',
      text: 'Jørstad, Aarseth, Abrahamsen의 “ikt2313project”와 jason136(thorchh/myPillBox)의 “pushin-pill”. 모두 Roboflow에 CC BY 4.0으로 공개된 자료이며, 학습을 위해 크기를 바꾸고 잘라 썼어요.',
    },
    type: {
      title: '글꼴과 아이콘',
      text: '길형진의 Pretendard(SIL Open Font License 1.1), Ionic의 Ionicons(MIT License).',
    },
    software: {
      title: '오픈 소스 소프트웨어',
      text: '약셈은 React Native, Expo, Supabase를 비롯한 여러 오픈 소스 라이브러리로 만들었어요. 만든 분들께 감사드려요.',
    },
  },
};
