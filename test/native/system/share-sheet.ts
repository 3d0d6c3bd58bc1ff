import { randomUUID } from 'node:crypto';

const fileSystem = () => jest.requireActual('expo-file-system');

/** The native halves of expo-print and expo-sharing, over the in-memory disk that expo-file-system ships for tests. */
export class ShareSheet {
  shared = [];
  isOpen = false;
  /** A "PDF" holds the HTML that it was printed from. */
  print = async ({ html }) => html;

  modules() {
    return {
      ExpoPrint: {
        printToFileAsync: async (options) => {
          const { File, Paths } = fileSystem();
          const content = await this.print(options);
          const file = new File(Paths.cache, 'Print', `${randomUUID()}.pdf`);
          file.create({ intermediates: true });
          file.write(content);
          return { uri: file.uri, numberOfPages: 1 };
        },
      },
      ExpoSharing: {
        shareAsync: async (uri, options) => {
          if (this.isOpen) throw new Error('Another share request is being processed now.');
          this.isOpen = true;
          const file = new (fileSystem().File)(uri);
          this.shared.push({ ...options, file, name: file.name, content: await file.text() });
          this.isOpen = false;
        },
      },
    };
  }
}
