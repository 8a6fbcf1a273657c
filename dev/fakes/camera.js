import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image } from 'react-native';

// A 480 × 640 PNG of a blank identity card on a desk.
const SAMPLE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAeAAAAKACAMAAABzFltgAAAADFBMVEUrKzPp5thbf6app7JWfnguAAACuUlEQVR42u3bsQ3AIBAEQWz679mpA0eA8OuYaWGJ7kVrAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAACMu1BXY3kl1ldhfRXWV2F9FRY4PrCY4YW1FFhgfRUWWGCBBRZYYIEFfrv5JrDAAgsssMACCyywwAILjMACCyywwAILLLDAAgsssMACCyywwAILLLDAAgsssMACC4zAAgsssMACCyzwLJ+QfD4TWGCBBRZYYIEFFlhggQUWGIEFFlhggQUWWGCBBRZYYAQWOCJwX0NggQUWWGCBBS4SuNclsMACCyywwAILLLDAAgsssMACCyywwALbom3RAgsssMACCyywwAILLLDAAgsssMACCyywwAILLLDAAgvsHrznziuwwAILLLDAAgsssMACCyywwAILLLDAAtuibdECCyywwAILLLDAAgsssMACCyywwAILLLDAAgsssMACC+we/C+BBRZYYIEFFlhggQUWWGCBBRZYYIEFFtgWbYsWWGCBBRZYYIEFFlhggQUWWGCBBRZYYIEFFlhggQUWWGD34NqPR2CBBRZYYIEFFlhggQUWWGCBBRZYYIEFtkXbogUWeDQwAgsssMACCyywwAILLLDACCywwAILLLDAAgsssMACC3xIYIXD+wossMAK6yuwwArrq7C+Cuur8HF9JU7Pq3F8XQAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAAACo4AFCA0H6m41SIwAAAABJRU5ErkJggg==';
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
