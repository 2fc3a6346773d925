import com.intellij.openapi.util.Disposer;
import com.intellij.psi.PsiErrorElement;
import com.intellij.psi.util.PsiTreeUtil;
import java.nio.file.Files;
import java.nio.file.Path;
import org.jetbrains.kotlin.cli.jvm.compiler.EnvironmentConfigFiles;
import org.jetbrains.kotlin.cli.jvm.compiler.KotlinCoreEnvironment;
import org.jetbrains.kotlin.config.CompilerConfiguration;
import org.jetbrains.kotlin.psi.KtPsiFactory;

/** Prints the syntax errors of the Kotlin files in the arguments, and exits with 1 if there are any. */
class ParseKotlin {
  public static void main(String[] files) throws Exception {
    var environment =
        KotlinCoreEnvironment.createForProduction(
            Disposer.newDisposable(), new CompilerConfiguration(), EnvironmentConfigFiles.JVM_CONFIG_FILES);
    var factory = new KtPsiFactory(environment.getProject(), false);
    var exitCode = 0;
    for (var file : files) {
      var source = Files.readString(Path.of(file));
      for (var error : PsiTreeUtil.findChildrenOfType(factory.createFile(source), PsiErrorElement.class)) {
        var lineNumber = source.substring(0, error.getTextOffset()).split("\n", -1).length;
        System.err.printf("%s:%d: error: %s%n", file, lineNumber, error.getErrorDescription());
        exitCode = 1;
      }
    }
    System.exit(exitCode);
  }
}
