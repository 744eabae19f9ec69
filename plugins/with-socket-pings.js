const { withMainApplication } = require("expo/config-plugins");

const insertCode = require("./insert-code");

const KOTLIN = `
    com.facebook.react.modules.network.OkHttpClientProvider.setOkHttpClientFactory {
      com.facebook.react.modules.network.OkHttpClientProvider.createClientBuilder()
        .connectTimeout(20, java.util.concurrent.TimeUnit.SECONDS)
        .pingInterval(20, java.util.concurrent.TimeUnit.SECONDS)
        .build()
    }`;

/**
 * On Android every request to Firestore shares one HTTP/2 socket, and React Native sets no time-outs.
 * If the socket dies silently, reconnecting reuses it. An unanswered ping makes OkHttp close it.
 */
module.exports = (config) =>
  withMainApplication(config, (file) =>
    insertCode(file, { tag: "socket-pings", after: /super\.onCreate\(\)/, code: KOTLIN }),
  );
