import type { Schemas } from '../../src/services/client';
import type { DemoServer } from './demoServer';
import type { Phone } from './phone';

/** Posts an update about Harin, the child of `new-parent`, as the Korean teacher. */
export async function postAboutHarin(
  server: DemoServer,
  body: string,
  fields: Partial<Schemas['PostInput']> = {},
  imageCount = 0
) {
  const teacherApi = await server.signInAs('korean-teacher');
  const imageKeys = await Promise.all(Array.from({ length: imageCount }, teacherApi.uploadImage));
  const updateId = await teacherApi.postUpdate('harin', body, { imageKeys, ...fields });
  return { teacherApi, updateId, link: `anbu://update/${updateId}` };
}

/** Keeps picked images from being converted until the returned function is called. */
export async function pauseImageConversion({ page }: Phone) {
  const resumer = await page.evaluateHandle(() => {
    const decodeImage = window.createImageBitmap.bind(window);
    return new Promise<() => void>((provideResumer) => {
      const resumed = new Promise<void>(provideResumer);
      window.createImageBitmap = (image: ImageBitmapSource) =>
        resumed.then(() => decodeImage(image));
    });
  });
  return () => resumer.evaluate((resumeConversion) => resumeConversion());
}
