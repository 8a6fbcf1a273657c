import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image } from 'react-native';

// A 480 × 640 PNG of a blank identity card on a desk.
const SAMPLE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAeAAAAKACAMAAABzFltgAAAADFBMVEUAAACqqqpVVVVVVapX7mFTAAADEUlEQVR42u3cwRFAQBQFQWz+OcuA2oOyRncG3hz3l20DAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAADg2s6TxBVZXon1VVjffxW2eDyxvduBzd0ubOx2YVPHC1u6HdjQ8cJ2FhiBWTWwmeOFrSwwAiMwAgsssMCzDt4jsMACCyywwAiMwAiMwAILLLDAAgssMAIjMAILLLDAAgsssMAIjMAIjMACCyywwAIjMAIjMAILLLDAAgsssMBUAvtRhp+wIDACI7DAAgsssMACC4zACIzAAgsssMACCywwAiMwAiOwwAILLLDAAv848HiavAILLLDAAgu8VODRIrDAAgsssMACCyywwAILLLDAAgsssMACCyywwAILLLDAAk9/uvdggQUWWGCBBRZYYIEFFlhggQUWWGCBBRZYYIEFFlhggQUWWGCBBRZYYIEFdpM1BBZYYIEFFlhggQUWWGCBBRZYYIEFFlhggQUWWGCBBRZYYO/BAgssMAILLLDAAgsssMACCyywwAILLLDAAgsssMACCyywwAILLLDAAgvsJuuLF1sCCyywwAILLLDAAgsssMACCyywwAILLLDAAgsssMACCyyw92CBBRZYYIEFFlhggQUWWGCBBRZYYIEFFlhggQUWWGCBBRZYYIEFFlhggQXu3mQJLLDAAgsssMACCyywwAILLLDAAgsssMACCyywwAILLLDAd4ERGIERWGCBBRZYYIEFRmAERmAEFlhggQUWWGCBERiBEVhggQUWWGCBBUZgBGaJwArH+wosMAKzbmCF430FrgdWON5X4Xpfhet9Ba4HljieV+F8X4XrfSWu5xU5HxcAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAABJO/49BWQ4KUpUAAAAASUVORK5CYII=';
const SAMPLE_URI = `data:image/png;base64,${SAMPLE_BASE64}`;

function buildSamplePhoto() {
  const bytes = Uint8Array.from(atob(SAMPLE_BASE64), (character) => character.charCodeAt(0));
  return { uri: SAMPLE_URI, file: new Blob([bytes], { type: 'image/png' }) };
}

export function createFakeCamera() {
  let isAvailable = true;
  let libraryPhoto;

  function Preview({ ref, onReady, onError, style }) {
    const reportStart = useEffectEvent(() => (isAvailable ? onReady() : onError()));
    useEffect(() => {
      reportStart();
    }, []);
    useImperativeHandle(ref, () => ({ takePhoto: async () => buildSamplePhoto() }));
    return <Image source={{ uri: SAMPLE_URI }} style={style} />;
  }

  const fake = {
    Preview,
    pickPhoto: async () => (libraryPhoto === undefined ? buildSamplePhoto() : libraryPhoto),
    async deletePhoto() {
      fake.deletedPhotoCount += 1;
    },

    deletedPhotoCount: 0,
    setIsAvailable(value) {
      isAvailable = value;
    },
    /** The picker's result: a `Blob`, or null for a cancellation. */
    setLibraryFile(file) {
      libraryPhoto = file && { uri: SAMPLE_URI, file };
    },
  };
  return fake;
}
