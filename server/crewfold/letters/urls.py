from crewfold.core.routers import create_router
from crewfold.letters.views import LetterRecipientViewSet, LetterViewSet

router = create_router()
router.register("letters/recipients", LetterRecipientViewSet, basename="letter-recipient")
router.register("letters", LetterViewSet)

urlpatterns = router.urls
