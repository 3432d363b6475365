import { DOMParser } from '@xmldom/xmldom';
import plist from 'plist';
import { formatPath, readText, requireFiles } from '../project.ts';

const XML_FILES =
  '{android,ios,modules}/**/*.{entitlements,plist,storyboard,xcprivacy,xcscheme,xml}';

const strictParser = new DOMParser({
  onError(_level, message) {
    throw new Error(message);
  },
});

/** Every manifest, resource, scheme and property list parses. */
export function checkXmlSyntax(): string[] {
  return requireFiles(XML_FILES).flatMap((file) => {
    try {
      const text = readText(file);
      const { documentElement } = strictParser.parseFromString(text, 'text/xml');
      if (documentElement?.tagName === 'plist') plist.parse(text);
      return [];
    } catch (error) {
      return [`${formatPath(file)}: ${String(error)}`];
    }
  });
}
