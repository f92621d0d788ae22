import { defineMessages } from '@/context';
import { publishingMessages } from './publishingMessages';

export const messages = defineMessages({
  en: {
    newVideo: 'New video',
    total: (seconds: string, min: number, max: number) =>
      `${seconds} s in all · ${min} to ${max} s allowed`,
    seconds: (seconds: string) => `${seconds} s`,
    secondsUnit: 's',
    notSeconds: 'Enter seconds, such as 2.5',
    next: 'Next',
    edit: 'Edit',
    remove: 'Remove',
    steps: {
      clips: {
        title: 'Clips',
        heading: 'Add your clips',
        hint: 'Then put them in order and trim them.',
      },
      style: {
        title: 'Style',
        heading: 'Pick a preset',
        hint: 'It sets the colour and the speed.',
      },
      subtitles: {
        title: 'Subtitles',
        heading: 'Add subtitles',
        hint: 'For those who watch with the sound off.',
      },
    },
    creatorsOnly: 'Videos are made by creators',
    creatorsOnlyHint: 'Anyone can be one. Tag the products you show and earn when they sell.',
    becomeCreator: 'Become a creator',

    library: 'Library',
    camera: 'Camera',
    denied: {
      camera: {
        title: 'Camera access is off',
        reason:
          'Allow the camera in settings to record a clip. You can still add clips from your library.',
      },
      microphone: {
        title: 'Microphone access is off',
        reason:
          'Allow the microphone in settings to record with sound. You can still add clips from your library.',
      },
      photos: {
        title: 'Photo access is off',
        reason:
          'This phone needs storage access to save a recording. Allow it in settings, or add clips from your library.',
      },
    },
    openSettings: 'Open settings',
    browserSettings:
      'Select the icon beside the address, open the site settings, and allow the camera and microphone.',
    tooManyClips: (max: number) => `A video can have up to ${max} clips`,
    unplayable: (name: string) =>
      `This device can't play ${name || 'that file'}, so it wasn't added`,
    importFailed: "Couldn't add that. Check that it's a video and that the device has free space",
    clipLost: 'This clip is no longer on the device. Remove it and add it again.',
    clip: (number: number) => `Clip ${number}`,
    moveEarlier: 'Move earlier',
    moveLater: 'Move later',
    removeClip: 'Remove clip',
    removeClipTitle: (number: number) => `Remove clip ${number}?`,
    trimStart: 'Trim from',
    trimEnd: 'Trim to',
    start: 'Start',
    end: 'End',
    preview: 'Preview',
    play: 'Play',
    pause: 'Pause',
    position: 'Position',

    recipe: 'Recipe',
    recipeHint: 'A guide to what to film, and for how long.',
    noRecipe: 'Freestyle',
    slotFill: (filled: string, target: number) => `${filled} of ${target} s`,
    noPreset: 'Original',
    presetApplied: (name: string) =>
      `The recipe set the ${name} preset. You can change it in Style`,

    subtitle: 'Subtitle',
    subtitleText: 'Text',
    addSubtitle: 'Add subtitle',
    removeSubtitle: (number: number) => `Remove subtitle ${number}`,
    draftSubtitles: 'Auto-draft',
    listening: 'Listening to your clips',
    checkDraftedLines: 'Drafted from speech. Check each line; tap one to correct it.',
    replaceLines: 'Replace your subtitles?',
    replaceLinesHint: 'The drafted lines take the place of those you have now.',
    replace: 'Replace',
    stillDrafting: 'Subtitles are being drafted. Wait for them, or cancel that',
    shownFrom: 'From',
    shownUntil: 'Until',
    trimmedOut: "Trimmed out, so it won't show",

    ...publishingMessages.en,
  },
  ko: {
    newVideo: '새 영상',
    total: (seconds, min, max) => `총 ${seconds}초 · ${min}~${max}초까지 가능`,
    seconds: (seconds) => `${seconds}초`,
    secondsUnit: '초',
    notSeconds: '2.5처럼 초 단위로 입력해 주세요',
    next: '다음',
    edit: '편집',
    remove: '삭제',
    steps: {
      clips: {
        title: '클립',
        heading: '클립을 추가해 주세요',
        hint: '순서를 바꾸고 필요한 구간만 남길 수 있어요.',
      },
      style: {
        title: '스타일',
        heading: '프리셋을 골라 보세요',
        hint: '색감과 속도가 함께 바뀌어요.',
      },
      subtitles: {
        title: '자막',
        heading: '자막을 넣어 보세요',
        hint: '소리를 끄고 보는 분들에게도 전해져요.',
      },
    },
    creatorsOnly: '영상은 크리에이터가 올릴 수 있어요',
    creatorsOnlyHint: '누구나 될 수 있어요. 상품을 태그하고, 팔리면 수익을 받아 보세요.',
    becomeCreator: '크리에이터 되기',

    library: '앨범',
    camera: '카메라',
    denied: {
      camera: {
        title: '카메라 접근이 꺼져 있어요',
        reason:
          '촬영하려면 설정에서 카메라를 허용해 주세요. 앨범의 영상은 지금도 추가할 수 있어요.',
      },
      microphone: {
        title: '마이크 접근이 꺼져 있어요',
        reason:
          '소리와 함께 찍으려면 설정에서 마이크를 허용해 주세요. 앨범의 영상은 지금도 추가할 수 있어요.',
      },
      photos: {
        title: '사진 접근이 꺼져 있어요',
        reason:
          '이 기기에서 촬영하려면 설정에서 저장공간 접근을 허용해 주세요. 앨범의 영상은 지금도 추가할 수 있어요.',
      },
    },
    openSettings: '설정 열기',
    browserSettings: '주소창 옆 아이콘을 눌러 사이트 설정을 열고, 카메라와 마이크를 허용해 주세요.',
    tooManyClips: (max) => `클립은 ${max}개까지 넣을 수 있어요`,
    unplayable: (name) => `이 기기에서 재생할 수 없어 ${name || '이'} 파일은 추가하지 못했어요`,
    importFailed: '추가하지 못했어요. 영상 파일이 맞는지, 저장 공간이 남았는지 확인해 주세요',
    clipLost: '기기에 없는 클립이에요. 삭제하고 다시 추가해 주세요.',
    clip: (number) => `클립 ${number}`,
    moveEarlier: '앞으로 옮기기',
    moveLater: '뒤로 옮기기',
    removeClip: '클립 삭제',
    removeClipTitle: (number) => `${number}번 클립을 삭제할까요?`,
    trimStart: '구간 시작',
    trimEnd: '구간 끝',
    start: '시작',
    end: '끝',
    preview: '미리보기',
    play: '재생',
    pause: '일시정지',
    position: '재생 위치',

    recipe: '레시피',
    recipeHint: '무엇을 얼마나 찍을지 안내해 드려요.',
    noRecipe: '자유롭게',
    slotFill: (filled, target) => `${target}초 중 ${filled}초`,
    noPreset: '원본',
    presetApplied: (name) =>
      `레시피에 맞춰 ‘${name}’ 프리셋을 적용했어요. 스타일에서 바꿀 수 있어요`,

    subtitle: '자막',
    subtitleText: '내용',
    addSubtitle: '자막 추가',
    removeSubtitle: (number) => `${number}번 자막 삭제`,
    draftSubtitles: '자동 자막',
    listening: '클립의 음성을 듣고 있어요',
    checkDraftedLines: '음성으로 만든 초안이에요. 틀린 줄은 눌러서 고쳐 주세요.',
    replaceLines: '자막을 바꿀까요?',
    replaceLinesHint: '지금 있는 자막이 새 초안으로 바뀌어요.',
    replace: '바꾸기',
    stillDrafting: '자막 초안을 만들고 있어요. 기다리거나 취소해 주세요',
    shownFrom: '나오는 때',
    shownUntil: '사라지는 때',
    trimmedOut: '잘라 낸 구간이라 나오지 않아요',

    ...publishingMessages.ko,
  },
});
