from rest_framework import serializers

from crewfold.core.serializers import ModelSerializer, Serializer
from crewfold.todos.models import Todo
from crewfold.todos.services import MAX_TODO_COUNT

MAX_ORDER = 10**9


class TodoSerializer(ModelSerializer[Todo]):
    user_id = serializers.UUIDField()

    class Meta:
        model = Todo
        fields = ["id", "user_id", "title", "done", "order", "due"]


class TodoInputSerializer(ModelSerializer[Todo]):
    id = serializers.UUIDField(required=False)
    order = serializers.IntegerField(required=False, min_value=-MAX_ORDER, max_value=MAX_ORDER)

    class Meta:
        model = Todo
        fields = ["id", "title", "done", "order", "due"]


class TodoOrderSerializer(Serializer):
    ids = serializers.ListField(child=serializers.UUIDField(), min_length=1, max_length=MAX_TODO_COUNT)
