package firstrung;

import java.io.IOException;
import java.io.PrintStream;
import java.lang.reflect.InvocationTargetException;
import java.net.URL;
import java.net.URLClassLoader;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.Arrays;
import java.util.List;
import java.util.stream.Collectors;
import javax.tools.Diagnostic;
import javax.tools.DiagnosticCollector;
import javax.tools.JavaFileObject;
import javax.tools.ToolProvider;

/** Usage: Harness LEARNER_FILE CHECK_FILE... Compiles and runs in one JVM, since starting one is the main cost. */
public class Harness {
  private static final String CHECK_START = "\034";
  private static final String CHECK_END = "\035";
  private static final String ERROR_START = "\036";
  private static final int MAX_ERROR_COUNT = 5;
  private static final String CHECKS_HEADER = """
      import java.io.*;
      import java.math.*;
      import java.nio.file.*;
      import java.time.*;
      import java.util.*;
      import java.util.concurrent.*;
      import java.util.function.*;
      import java.util.stream.*;
      public class LabChecks {
      """;
  private static final PrintStream OUTPUT = System.out;

  public static void main(String[] arguments) throws Exception {
    Path learnerFile = Path.of(arguments[0]);
    List<String> checkFiles = List.of(arguments).subList(1, arguments.length);
    Path buildDirectory = Files.createDirectory(Path.of("/tmp/build"));

    String errors = compileSources(learnerFile, writeChecksSource(checkFiles, buildDirectory), buildDirectory);
    if (errors.isEmpty()) {
      var classLoader = new URLClassLoader(new URL[] {buildDirectory.toUri().toURL()});
      classLoader.setDefaultAssertionStatus(true);
      Class<?> checksClass = classLoader.loadClass("LabChecks");
      for (int index = 0; index < checkFiles.size(); index++) {
        runCheck(checksClass, index, learnerFile);
      }
    } else {
      OUTPUT.print(ERROR_START + errors);
    }
    OUTPUT.flush();
    // Returning would wait for any thread that the learner left running.
    Runtime.getRuntime().halt(0);
  }

  private static Path writeChecksSource(List<String> checkFiles, Path directory) throws IOException {
    var source = new StringBuilder(CHECKS_HEADER);
    for (int index = 0; index < checkFiles.size(); index++) {
      source.append("public static void check" + index + "() throws Exception {\n");
      source.append(Files.readString(Path.of(checkFiles.get(index)))).append("\n}\n");
    }
    return Files.writeString(directory.resolve("LabChecks.java"), source.append("}"));
  }

  /** Returns the compiler's errors, or an empty string. Errors in the checks matter only if the file has none. */
  private static String compileSources(Path learnerFile, Path checksFile, Path outputDirectory) {
    var compiler = ToolProvider.getSystemJavaCompiler();
    var diagnostics = new DiagnosticCollector<JavaFileObject>();
    var fileManager = compiler.getStandardFileManager(diagnostics, null, null);
    var options = List.of("-d", outputDirectory.toString(), "-g", "-proc:none", "-XDstringConcat=inline");
    var sources = fileManager.getJavaFileObjects(learnerFile, checksFile);
    compiler.getTask(null, fileManager, diagnostics, options, null, sources).call();

    var errorsByOwner = diagnostics.getDiagnostics().stream()
        .filter(diagnostic -> diagnostic.getKind() == Diagnostic.Kind.ERROR)
        .collect(Collectors.partitioningBy(diagnostic -> diagnostic.toString().startsWith(learnerFile.toString())));
    if (!errorsByOwner.get(true).isEmpty()) {
      return joinMessages(errorsByOwner.get(true).stream()
          .map(diagnostic -> diagnostic.toString().replace(learnerFile.getParent() + "/", ""))
          .toList());
    }
    String checkErrors = joinMessages(errorsByOwner.get(false).stream().map(error -> error.getMessage(null)).toList());
    return checkErrors.isEmpty()
        ? ""
        : "The checks can't call your code. Keep the names and types that the task gives.\n\n" + checkErrors;
  }

  private static String joinMessages(List<String> messages) {
    return messages.stream().distinct().limit(MAX_ERROR_COUNT).collect(Collectors.joining("\n\n"));
  }

  private static void runCheck(Class<?> checksClass, int index, Path learnerFile) throws ReflectiveOperationException {
    OUTPUT.print(CHECK_START);
    OUTPUT.flush();
    try {
      checksClass.getMethod("check" + index).invoke(null);
    } catch (InvocationTargetException exception) {
      OUTPUT.print(ERROR_START + describeError(exception.getCause(), learnerFile.getFileName().toString()));
    }
    System.setOut(OUTPUT);
    OUTPUT.print(CHECK_END);
  }

  private static String describeError(Throwable error, String fileName) {
    String message = error.getMessage() == null ? "" : ": " + error.getMessage();
    String location = Arrays.stream(error.getStackTrace())
        .filter(frame -> fileName.equals(frame.getFileName()))
        .findFirst()
        .map(frame -> " (line " + frame.getLineNumber() + ")")
        .orElse("");
    return error.getClass().getSimpleName() + message + location;
  }
}
