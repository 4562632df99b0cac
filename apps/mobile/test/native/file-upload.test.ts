import NativeFormData from 'react-native/Libraries/Network/FormData';
import { createApiClient } from '@/api/api-client';
import { uploadProducts } from '@/features/imports/import-api';

// React Native's fetch is whatwg-fetch, whose XMLHttpRequest reads each file part from its uri.
it("passes the picked file's uri to React Native's XMLHttpRequest", async () => {
  // whatwg-fetch resolves its promise in a timer.
  jest.useRealTimers();
  const sentRequest = { headers: {}, parts: [] };
  class RecordingXmlHttpRequest {
    status = 200;
    response = '{}';
    open() {}
    getAllResponseHeaders = () => 'Content-Type: application/json';
    setRequestHeader = (name, value) => (sentRequest.headers[name] = value);
    send(body) {
      sentRequest.parts = body.getParts();
      this.onload();
    }
  }
  Object.assign(globalThis, { FormData: NativeFormData, XMLHttpRequest: RecordingXmlHttpRequest });
  const { fetch, Headers, Request, Response } = jest.requireActual('whatwg-fetch');
  Object.assign(globalThis, { Headers, Request, Response });
  const formDataValue = { uri: 'content://documents/7', name: 'stock.csv', type: 'text/csv' };

  await uploadProducts(
    createApiClient({ apiUrl: 'https://api.example', fetch }, { token: 'abc' }),
    {
      file: { name: 'stock.csv', byteCount: 10, formDataValue },
      options: { overwriteStock: true },
      dryRun: 'true',
    },
  );

  // The native layer sets Content-Type, with its multipart boundary.
  expect(sentRequest.headers).toEqual({ authorization: 'Bearer abc' });
  expect(sentRequest.parts).toMatchObject([
    { fieldName: 'options', string: '{"overwriteStock":true}' },
    { fieldName: 'file', uri: 'content://documents/7' },
  ]);
});
